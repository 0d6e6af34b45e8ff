import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { diarist } from '../testing/client';
import {
  afterTest,
  createSite,
  eventually,
  onEachDatabase,
  PRODUCTION,
  tokenIn,
} from '../testing/harness';

const unquote = (text) =>
  text.replaceAll('=\r\n', '').replace(/=([0-9A-F]{2})/g, (_, hex) => Buffer.from(hex, 'hex'));

async function startInbox(options = {}) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong login')),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, text: unquote(await readText(stream)) });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => new Promise((resolve) => smtp.close(resolve)));
  return { messages, SMTP_URL: `smtp://diary:p%40ss@127.0.0.1:${smtp.server.address().port}` };
}

onEachDatabase((createSite) => {
  it('mails a working link to the configured address, whatever the Host header says', async () => {
    const { messages, SMTP_URL } = await startInbox();
    const site = await createSite();
    const server = await site.start({ SMTP_URL, PUBLIC_URL: 'https://accounts.example/' });
    const email = "o'neil+diary@example.com";
    await server.signUp({ ...diarist, email });
    await server
      .withHeaders({ host: 'other.example', 'x-forwarded-host': 'other.example' })
      .askReset(email);

    const { to, text } = await eventually(() => messages[0]);
    expect(to).toEqual([email]);
    expect(text).toContain('From: Food Hunger Diary <no-reply@accounts.example>');
    expect(text).toContain('Content-Type: text/plain');
    expect(text).toContain('\nhttps://accounts.example/account/reset?token=');
    expect(text).not.toContain('other.example');
    const password = 'quiet amber field';
    await server.finishReset(tokenIn(text), password);
    expect((await server.logIn({ email, password })).status).toBe(200);
  });
});

async function askForReset(settings) {
  const server = await (await createSite()).start(settings);
  await server.signUp();
  expect((await server.askReset()).status).toBe(202);
  return server;
}

it('answers before the mail server does, and sends the mail before it stops', async () => {
  let greet;
  const { messages, SMTP_URL } = await startInbox({ onConnect: (_session, go) => (greet = go) });
  const stopped = (await askForReset({ SMTP_URL, MAIL_FROM: 'hello@diary.example' })).stop();
  (await eventually(() => greet))();
  await stopped;
  expect(messages[0].text).toContain('<hello@diary.example>');
});

it('logs a failed delivery without the password, and goes on', async () => {
  const { SMTP_URL } = await startInbox();
  const server = await askForReset({ SMTP_URL: SMTP_URL.replace('p%40ss', 'secret') });
  await eventually(() => server.output().includes('Wrong login'));
  expect(server.output()).not.toMatch(/secret|token=/);
  expect((await server.logIn()).status).toBe(200);
});

it.each([
  ['', 0],
  ['?requireTLS=false', 1],
])(
  'in production, with no TLS on offer and the options %j, sends %i mails',
  async (query, count) => {
    const { messages, SMTP_URL } = await startInbox();
    await (await askForReset({ ...PRODUCTION, SMTP_URL: SMTP_URL + query })).stop();
    expect(messages).toHaveLength(count);
  },
);

it('writes a private file when no mail server is set, and says where', async () => {
  const server = await askForReset({});
  const file = await eventually(() => server.mailFiles()[0]);
  expect(readFileSync(file, 'utf8')).toContain(
    `http://localhost:${server.port}/account/reset?token=`,
  );
  expect(statSync(file).mode & 0o077).toBe(0);
});
