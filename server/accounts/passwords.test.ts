import * as argon2 from '@node-rs/argon2';

import { createPasswordHasher, refuseCommonPassword } from './passwords';

jest.mock('@node-rs/argon2', () => {
  const real = jest.requireActual('@node-rs/argon2');
  return { ...real, verify: jest.fn(real.verify) };
});

it.each([
  'password',
  'PASSWORD123',
  'ｐａｓｓｗｏｒｄ',
  'iloveyou ',
  'qwertyuiop',
  '11111111',
  '12341234',
  '1234567890',
  '87654321',
  'abcdefgh',
  '        ',
])('refuses %j as common', (password) => {
  expect(() => refuseCommonPassword(password)).toThrow('too common');
});

it.each(['plum river stone', 'k7#vQ2pz', 'my password is long'])('allows %j', (password) => {
  expect(() => refuseCommonPassword(password)).not.toThrow();
});

it('does the same work for an unknown account as for a known one', async () => {
  const hasher = await createPasswordHasher();
  expect(await hasher.matches('a guess', await hasher.hash('plum river stone'))).toBe(false);
  expect(await hasher.matches('a guess', undefined)).toBe(false);
  const [known, unknown] = argon2.verify.mock.calls.map(([hash]) => argon2.parseOptions(hash));
  expect(unknown).toEqual(known);
});

it('turns work away while its queue is full, and recovers', async () => {
  const hasher = await createPasswordHasher(2);
  const queued = [hasher.hash('one'), hasher.hash('two')];
  await expect(hasher.hash('three')).rejects.toMatchObject({ status: 503 });
  const [hash] = await Promise.all(queued);
  expect(await hasher.matches('one', hash)).toBe(true);
});
