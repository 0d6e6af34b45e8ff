import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  apiPaths,
  credentialsSchema,
  resetFinishSchema,
  resetRequestSchema,
  trialRequestSchema,
} from '@/features/account/domain/api';

import { unknownSession, type AccountService } from '../accounts/accountService';
import { parseOrRefuse } from '../refusal';
import { callerAddress } from './callerAddress';

function bearerToken({ headers }: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw unknownSession();
  return token;
}

export function addApiRoutes(app: FastifyInstance, accounts: AccountService): void {
  app.post(apiPaths.signUp, async (request, reply) => {
    const credentials = parseOrRefuse(credentialsSchema, request.body);
    const session = await accounts.signUp(credentials, callerAddress(request));
    return reply.code(201).send(session);
  });

  app.post(apiPaths.logIn, async (request) =>
    accounts.logIn(parseOrRefuse(credentialsSchema, request.body), callerAddress(request)),
  );

  app.post(apiPaths.logOut, async (request, reply) => {
    await accounts.logOut(bearerToken(request));
    return reply.code(204).send();
  });

  app.post(apiPaths.requestReset, async (request, reply) => {
    const { email } = parseOrRefuse(resetRequestSchema, request.body);
    await accounts.requestReset(email, callerAddress(request));
    return reply
      .code(202)
      .send({ message: 'If that e-mail has an account, a link is on its way.' });
  });

  app.post(apiPaths.finishReset, async (request, reply) => {
    const { token, password } = parseOrRefuse(resetFinishSchema, request.body);
    await accounts.finishReset(token, password, callerAddress(request));
    return reply.code(204).send();
  });

  app.put(apiPaths.trial, async (request) => {
    const token = bearerToken(request);
    return accounts.reportTrial(token, parseOrRefuse(trialRequestSchema, request.body).startedAt);
  });

  app.delete(apiPaths.account, async (request, reply) => {
    await accounts.deleteWithToken(bearerToken(request));
    return reply.code(204).send();
  });
}
