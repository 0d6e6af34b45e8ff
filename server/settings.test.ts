import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readSettings } from './settings';
import { PRODUCTION } from './testing/harness';

it('needs no setting locally, and takes a blank one as not set', () => {
  expect(readSettings({ DATABASE_URL: '', PORT: ' ' })).toEqual(readSettings({}));
  expect(readSettings({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: path.resolve('.data'),
    WEB_DIR: path.resolve('dist'),
  });
});

it.each([
  ['NODE_ENV', 'prod'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'accounts.example'],
  ['PUBLIC_URL', 'https://accounts.example/diary'],
  ['PUBLIC_URL', 'http://accounts.example'],
  ['PUBLIC_URL', ''],
  ['SMTP_URL', ''],
  ['SMTP_URL', 'mail.example:587'],
  ['DATABASE_URL', 'mysql://diary:secret@db.example/diary'],
  ['TRUSTED_PROXIES', 'true'],
  ['LIMIT_LOGINS_PER_ACCOUNT', '0'],
  ['RATE_LIMIT_FACTOR', 'lots'],
])('in production, refuses %s=%j by name', (name, value) => {
  const read = () => readSettings({ ...PRODUCTION, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow('secret');
});

it('takes a list of proxies, and PostgreSQL on a socket', () => {
  const DATABASE_URL = 'postgresql:///diary?host=/run/postgresql';
  expect(readSettings({ TRUSTED_PROXIES: '10.0.0.0/8, ::1', DATABASE_URL })).toMatchObject({
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
    DATABASE_URL,
  });
});

it('has every setting in the manual', () => {
  const source = readFileSync(path.join(__dirname, 'settings.ts'), 'utf8');
  const manual = readFileSync(path.join(__dirname, '../docs/server.md'), 'utf8');
  const names = source.match(/(?<=^ {2})[A-Z_]+(?=:)/gm);
  expect(names).toContain('SMTP_URL');
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
