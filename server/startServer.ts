import type { AddressInfo } from 'node:net';

import { HOUR_MS } from '@/shared/time/units';
import { AccountService } from './accounts/accountService';
import { AccountStore } from './accounts/accountStore';
import { createPasswordHasher } from './accounts/passwords';
import { createRateLimiter } from './accounts/rateLimiter';
import { createBackgroundWork } from './backgroundWork';
import { openDatabase } from './database/openDatabase';
import { sweepExpired } from './database/tables';
import { addApiRoutes } from './http/apiRoutes';
import { createApp, type Output } from './http/createApp';
import { serveWebBuild } from './http/webBuild';
import { createMailer } from './mail/mailer';
import { resetMail } from './mail/resetMail';
import { addPageRoutes } from './pages/pageRoutes';
import { Refusal } from './refusal';
import { isProduction, type Settings } from './settings';
import type { Clock } from './clock';

interface RunningServer {
  port: number;
  /** Finishes the requests and the mail that are under way. */
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  output: Output,
  now: Clock,
): Promise<RunningServer> {
  const app = await createApp(settings, output);
  const logFailure = (err: unknown): void => app.log.error({ err }, 'background work failed');
  const announce = (line: string): void => output.write(`${line}\n`);
  const port = (): number => (app.server.address() as AddressInfo).port;
  let publicUrl = '';

  const sendMail = createMailer(settings, announce);
  const background = createBackgroundWork(logFailure);
  const database = await openDatabase(settings, logFailure);
  const accounts = new AccountService({
    store: new AccountStore(database, now),
    limiter: createRateLimiter(database, settings, now),
    hasher: await createPasswordHasher(),
    now,
    later: background.later,
    sendResetLink: (email, token) => sendMail(resetMail(email, publicUrl, token)),
  });

  const sweep = (): void => background.later(() => sweepExpired(database, now()));
  const sweeper = setInterval(sweep, HOUR_MS);
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await background.settled();
    await database.destroy();
  });

  app.get('/health', async () => {
    await database.selectFrom('accounts').select('id').limit(1).execute();
    return { status: 'ok' };
  });
  addApiRoutes(app, accounts);
  app.register((pages) => addPageRoutes(pages, accounts));
  if (isProduction(settings)) {
    // The web build stays out, since its test store gives the subscription away.
    app.setNotFoundHandler(() => Promise.reject(new Refusal('notFound')));
  } else {
    app.register((web) => serveWebBuild(web, settings.WEB_DIR));
  }

  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  publicUrl = settings.PUBLIC_URL ?? `http://localhost:${port()}`;
  announce(`The sign-in server is on port ${port()}, for ${publicUrl}`);
  return { port: port(), stop: () => app.close() };
}
