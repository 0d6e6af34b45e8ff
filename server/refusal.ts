import type * as z from 'zod/mini';

import type { ErrorReply } from '@/features/account/domain/api';

type RefusalKind = ErrorReply['error'];

const REFUSALS: Record<RefusalKind, { status: number; message: string }> = {
  invalid: { status: 400, message: 'The request could not be read.' },
  refused: { status: 401, message: 'That e-mail and password do not match an account.' },
  notFound: { status: 404, message: 'There is nothing at this address.' },
  taken: { status: 409, message: 'That e-mail already has an account.' },
  expiredLink: { status: 410, message: 'This link has expired or was already used.' },
  commonPassword: {
    status: 422,
    message: 'That password is too common. Choose another, such as a few unrelated words.',
  },
  throttled: { status: 429, message: 'Too many tries. Try again later.' },
  serverFault: { status: 500, message: 'Something went wrong on our side. Try again shortly.' },
  busy: { status: 503, message: 'The server is busy. Try again shortly.' },
};

interface Details {
  status?: number;
  message?: string;
  /** The input that the message is about. */
  field?: string;
  retryAfterSeconds?: number;
}

/** An answer other than success, in words that are safe to show to the caller. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly kind: RefusalKind,
    readonly details: Details = {},
  ) {
    super(details.message ?? REFUSALS[kind].message);
    this.status = details.status ?? REFUSALS[kind].status;
  }
}

export function parseOrRefuse<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issue = result.error.issues.find(({ path }) => path.length > 0);
  throw new Refusal('invalid', issue && { message: issue.message, field: String(issue.path[0]) });
}
