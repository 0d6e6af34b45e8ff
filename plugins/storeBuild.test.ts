import configure, { storeBuildProblems } from '../app.config';

const ADAPTERS = ['stores'];
const READY = { EXPO_PUBLIC_BILLING: 'stores', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

const configureWith = (settings: Record<string, string>) => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  return configure();
};

afterEach(() => jest.restoreAllMocks());

test('a store adapter, the real sign-in and an HTTPS address may go to the stores', () => {
  expect(storeBuildProblems(READY, ADAPTERS)).toEqual([]);
});

test.each([
  ['EXPO_PUBLIC_BILLING', undefined, 'gives subscriptions away'],
  ['EXPO_PUBLIC_BILLING', '', 'gives subscriptions away'],
  ['EXPO_PUBLIC_BILLING', 'local', 'gives subscriptions away'],
  ['EXPO_PUBLIC_BILLING', 'other', 'no billing adapter has that name'],
  ['EXPO_PUBLIC_AUTH', 'stand-in', 'only "server" checks passwords'],
  ['EXPO_PUBLIC_API_URL', undefined, 'is not set'],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com', 'not an https:// address'],
  ['EXPO_PUBLIC_API_URL', 'api.example.com', 'not an https:// address'],
  ['EXPO_PUBLIC_API_URL', 'https://', 'not an https:// address'],
])('a store build refuses %s=%s', (name, value, reason) => {
  expect(storeBuildProblems({ ...READY, [name]: value }, ADAPTERS)).toEqual([
    expect.stringMatching(`^${name} .*${reason}`),
  ]);
});

test('a store build fails to configure, and names every problem at once', () => {
  expect(() => configureWith({ APP_VARIANT: 'store', EXPO_PUBLIC_AUTH: 'stand-in' })).toThrow(
    /EXPO_PUBLIC_BILLING.*\n.*EXPO_PUBLIC_AUTH.*\n.*EXPO_PUBLIC_API_URL/,
  );
});

test('a mistyped variant is refused', () => {
  expect(() => configureWith({ APP_VARIANT: 'Store' })).toThrow('APP_VARIANT is "Store"');
});

test('other builds may use the stand-ins', () => {
  expect(configureWith({ EXPO_PUBLIC_AUTH: 'stand-in' }).name).toBe('Food Hunger Diary');
});
