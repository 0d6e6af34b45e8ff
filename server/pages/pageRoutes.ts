import { readFileSync } from 'node:fs';
import path from 'node:path';

import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, RouteShorthandOptions } from 'fastify';
import * as z from 'zod';

import {
  credentialsSchema,
  resetFinishSchema,
  resetRequestSchema,
} from '@/features/account/domain/api';

import type { AccountService } from '../accounts/accountService';
import { callerAddress } from '../http/callerAddress';
import { prepareFailure } from '../http/failures';
import { parseOrRefuse } from '../refusal';
import type { Markup } from './html';
import { pagePaths } from './paths';
import * as views from './views';

const ASSETS = [
  { route: pagePaths.styles, type: 'text/css', file: path.join(__dirname, 'styles.css') },
  {
    route: pagePaths.font,
    type: 'font/ttf',
    file: require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  },
];

const typedSchema = z
  .object({ email: z.string().optional(), token: z.string().optional() })
  .catch({});

const show = (reply: FastifyReply, page: Markup): FastifyReply =>
  reply.type('text/html; charset=utf-8').send(page.source);

/** A failure shows the form again, with what was typed and the reason. */
const backTo = (formPage: (state: views.FormState) => Markup): RouteShorthandOptions => ({
  errorHandler(error, request, reply) {
    const refusal = prepareFailure(error, reply);
    const state = { ...typedSchema.parse(request.body ?? request.query), refusal };
    return show(reply, refusal.kind === 'expiredLink' ? views.expiredLinkPage() : formPage(state));
  },
});

/**
 * Plain forms with no script. They need no defence against cross-site posts: there are no cookies,
 * and each form carries its own proof.
 */
export async function addPageRoutes(app: FastifyInstance, accounts: AccountService): Promise<void> {
  await app.register(formBody);

  for (const { route, type, file } of ASSETS) {
    const content = readFileSync(file);
    app.get(route, async (_request, reply) =>
      reply.type(type).header('Cache-Control', 'public, max-age=3600').send(content),
    );
  }

  app.get(pagePaths.askForLink, async (_request, reply) => show(reply, views.askForLinkPage({})));

  app.post(pagePaths.askForLink, backTo(views.askForLinkPage), async (request, reply) => {
    const { email } = parseOrRefuse(resetRequestSchema, request.body);
    await accounts.requestReset(email, callerAddress(request));
    return show(reply, views.linkSentPage(email));
  });

  app.get(pagePaths.newPassword, backTo(views.newPasswordPage), async (request, reply) => {
    const { token = '' } = typedSchema.parse(request.query);
    const { email } = await accounts.resetLinkOwner(token);
    return show(reply, views.newPasswordPage({ token, email }));
  });

  app.post(pagePaths.newPassword, backTo(views.newPasswordPage), async (request, reply) => {
    const { token, password } = parseOrRefuse(resetFinishSchema, request.body);
    await accounts.finishReset(token, password, callerAddress(request));
    return show(reply, views.passwordChangedPage());
  });

  app.get(pagePaths.deleteAccount, async (_request, reply) =>
    show(reply, views.deleteAccountPage({})),
  );

  app.post(pagePaths.deleteAccount, backTo(views.deleteAccountPage), async (request, reply) => {
    const credentials = parseOrRefuse(credentialsSchema, request.body);
    await accounts.deleteWithPassword(credentials, callerAddress(request));
    return show(reply, views.accountDeletedPage());
  });
}
