import { expectFailure } from '../application/authGateway.contract';
import { createHttpGateway } from './httpGateway';

// The contract runs against the real server, in server/gateway.test.ts. Here the network is bad.
const diarist = { email: 'diarist@example.com', password: 'plum river stone' };
const gateway = createHttpGateway(' https://accounts.example/ ');
const network = jest.spyOn(globalThis, 'fetch');

const untilAborted = (signal: AbortSignal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error())));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['an answer', (signal) => untilAborted(signal)],
  ['the rest of a body', async (signal) => ({ status: 200, text: () => untilAborted(signal) })],
])('waits ten seconds for %s', async (_name, stall) => {
  network.mockImplementation((_url, { signal }) => stall(signal));
  const settled = jest.fn();
  const call = gateway.logIn(diarist);
  call.catch(settled);
  await jest.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await expectFailure(call, 'timeout');
});

it('is unreachable with no network, and leaves no timer behind', async () => {
  network.mockRejectedValue(new TypeError('Network request failed'));
  await expectFailure(gateway.logIn(diarist), 'unreachable');
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [200, '<html>Join this Wi-Fi</html>', 'serverFault'],
  [200, '{"token":""}', 'serverFault'],
  [401, 'Proxy says no', 'serverFault'],
  [429, 'Slow down', 'throttled'],
  [502, '', 'serverFault'],
  [503, '{"error":"busy","message":""}', 'serverFault'],
])('reads %i %j as %s', async (status, text, kind) => {
  network.mockResolvedValue({ status, text: async () => text });
  await expectFailure(gateway.logIn(diarist), kind);
  await expectFailure(gateway.deleteAccount('token'), kind);
});

it('sends the credentials and nothing else that the form holds', async () => {
  network.mockRejectedValue(new TypeError());
  await expectFailure(gateway.signUp({ ...diarist, note: 'private' }), 'unreachable');
  expect(network).toHaveBeenLastCalledWith(
    'https://accounts.example/auth/signup',
    expect.objectContaining({ body: JSON.stringify(diarist) }),
  );
});
