import * as z from 'zod/mini';

const sessionSchema = z.object({
  userId: z.string(),
  email: z.string(),
  createdAt: z.string(),
  /** As the server had it at sign-in. */
  trialStartedAt: z.nullable(z.string()),
  /** What is still to be shown: onboarding after sign-up, the offer to import after sign-in. */
  greeting: z.enum(['onboarding', 'import', 'done']),
  /** The server has been asked to delete the account, and has not answered yet. */
  deleting: z.boolean(),
});

/** Unlike the token, this does not outlive a reinstall, so it alone says who is signed in. */
export const signInRecordSchema = z.object({
  session: z.nullable(sessionSchema),
  /** A user whose diary is still to be removed from this device. */
  erasing: z.nullable(z.string()),
});

export type Session = z.infer<typeof sessionSchema>;
export type SignInRecord = z.infer<typeof signInRecordSchema>;
