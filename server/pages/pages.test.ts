import { diarist, guess } from '../testing/client';
import { eventually, onEachDatabase } from '../testing/harness';

onEachDatabase((createSite) => {
  let server;
  beforeEach(async () => {
    server = await (await createSite()).start();
    await server.signUp();
  });

  it('sets a password from a link that was opened before, and then retires it', async () => {
    const token = await server.resetToken();
    const open = () => server.get(`/account/reset?token=${token}`);
    const submit = (password) => server.submit('/account/reset', { token, password });
    await open();
    expect(await open()).toMatchObject({
      text: expect.stringContaining('New password'),
      headers: {
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
        'content-security-policy': expect.stringMatching(
          /default-src 'none'.*frame-ancestors 'none'/,
        ),
      },
    });

    const refused = (await submit('iloveyou')).text;
    expect(refused).toMatch(/aria-invalid="true"[^]*role="alert">That password is too common/);
    expect(refused).toContain(`value="${token}"`);
    expect(refused).not.toContain('iloveyou');
    expect((await submit('short')).text).toContain('at least 8 characters');

    const password = 'quiet+amber & fjörd';
    expect((await submit(password)).text).toContain('Your password is changed');
    expect((await server.logIn({ ...diarist, password })).status).toBe(200);
    for (const { status, text } of [await open(), await submit(password)]) {
      expect([status, text]).toEqual([410, expect.stringContaining('Ask for a new link')]);
    }
  });

  it.each(['', '?token=', '?token=a&token=b', '?token=%00'])(
    'offers a new link at %j',
    async (query) => {
      expect((await server.get(`/account/reset${query}`)).text).toContain('href="/account/forgot"');
    },
  );

  it('sends a link to someone who no longer has the app', async () => {
    expect((await server.get('/account/forgot')).text).toContain('Send link');
    const { text } = await server.submit('/account/forgot', { email: ' Diarist@example.com' });
    expect(text).toContain('If diarist@example.com has an account');
    await eventually(() => server.mailFiles()[0]);
  });

  it('deletes an account only with its password', async () => {
    const refused = await server.submit('/account/delete', guess);
    expect(refused.text).toContain('do not match an account');
    expect(refused.text).toContain(`value="${diarist.email}"`);
    expect(refused.text).not.toContain(guess.password);
    expect((await server.logIn()).status).toBe(200);

    const { text } = await server.submit('/account/delete', diarist);
    expect(text).toMatch(/Your account is deleted[^]*subscription goes on/);
    expect((await server.logIn()).status).toBe(401);
  });

  it('shows what was typed as text', async () => {
    const typed = `"'><b>&amp;`;
    for (const route of ['/account/delete', '/account/forgot', '/account/reset']) {
      const { text } = await server.submit(route, { email: typed, token: typed, password: '' });
      expect(text).toContain('value="&#34;&#39;&#62;&#60;b&#62;&#38;amp;"');
      expect(text).not.toContain('<b>');
    }
  });
});
