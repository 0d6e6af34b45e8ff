import * as z from 'zod/mini';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

/** Zero-width and direction marks, which come along when an address is copied from Contacts. */
const INVISIBLE_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** The world's letters, leaving out controls, spaces, general punctuation and broken text. */
const BEYOND_ASCII = '\\u00c0-\\u167f\\u1681-\\u1fff\\u3040-\\ud7ff';
/** Nothing here can end a mail header or start a second address. */
const WORD = `[a-z0-9!#$%&'*+/=?^_\`{|}~${BEYOND_ASCII}-]+`;
const LABEL = `[a-z0-9${BEYOND_ASCII}-]+`;
const EMAIL = new RegExp(`^${WORD}(\\.${WORD})*@${LABEL}(\\.${LABEL})+$`);

/** An accented letter or an emoji counts once, however the keyboard encodes it. */
const countCharacters = (text: string): number => Array.from(text.normalize('NFC')).length;

export const emailSchema = z.string('Enter your e-mail address.').check(
  z.overwrite((text: string) =>
    text.replace(INVISIBLE_MARKS, '').trim().toLowerCase().normalize('NFC'),
  ),
  z.minLength(1, { error: 'Enter your e-mail address.', abort: true }),
  z.maxLength(MAX_EMAIL_LENGTH, {
    error: `An e-mail address has at most ${MAX_EMAIL_LENGTH} characters.`,
    abort: true,
  }),
  z.regex(EMAIL, 'Enter an e-mail address like name@example.com.'),
);

export const passwordSchema = z.string('Enter a password.').check(
  z.refine(
    (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
    `A password has at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
  z.refine(
    (text) => countCharacters(text) <= MAX_PASSWORD_LENGTH,
    `A password has at most ${MAX_PASSWORD_LENGTH} characters.`,
  ),
);

const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Give a time like 2027-03-09T12:00:00Z.',
});

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetFinishSchema = z.object({
  token: z.string('Give the token from the reset link.'),
  password: passwordSchema,
});
export const trialRequestSchema = z.object({ startedAt: instantSchema });

export const signedInSchema = z.object({
  token: z.string().check(z.minLength(1)),
  userId: z.string().check(z.minLength(1)),
  createdAt: instantSchema,
  trialStartedAt: z.nullable(instantSchema),
});
export const trialReplySchema = z.object({
  trialStartedAt: instantSchema,
  serverTime: instantSchema,
});

export const errorReplySchema = z.object({
  error: z.enum([
    'invalid',
    'commonPassword',
    'refused',
    'taken',
    'throttled',
    'expiredLink',
    'notFound',
    'busy',
    'serverFault',
  ]),
  message: z.string(),
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type SignedInReply = z.infer<typeof signedInSchema>;
export type TrialReply = z.infer<typeof trialReplySchema>;
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const apiPaths = {
  signUp: '/auth/signup',
  logIn: '/auth/login',
  logOut: '/auth/logout',
  requestReset: '/auth/reset',
  finishReset: '/auth/reset/finish',
  account: '/account',
  trial: '/account/trial',
} as const;
