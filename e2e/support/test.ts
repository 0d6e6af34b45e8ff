import { test as base, expect } from '@playwright/test';

const ACCOUNT_FIELDS = ['email', 'password', 'token', 'startedAt'];
const ACCOUNT_CALLS = /^\/(auth\/|account)/;

/** What is wrong with a request, or null. The app may load its own files and make account calls. */
export function requestProblem(request, origin) {
  const url = new URL(request.url());
  const described = `${request.method()} ${request.url()}`;
  if (url.protocol === 'blob:' || url.protocol === 'data:') return null;
  if (url.origin !== origin) return `Another host: ${described}`;
  if (request.isNavigationRequest() && request.method() === 'GET') return null;
  if (url.search) return `A query: ${described}`;
  const isCall = ['fetch', 'xhr', 'ping'].includes(request.resourceType());
  if (isCall && !ACCOUNT_CALLS.test(url.pathname)) return `Not an account call: ${described}`;
  const strange = Object.keys(request.postDataJSON() ?? {}).filter(
    (field) => !ACCOUNT_FIELDS.includes(field),
  );
  return strange.length > 0 ? `Fields ${strange.join(', ')} in ${described}` : null;
}

/** Collects stray requests and uncaught errors. Assert that the list stays empty. */
export function watchContext(context, baseURL) {
  const problems = [];
  context.on('request', (request) => {
    const problem = requestProblem(request, new URL(baseURL).origin);
    if (problem) problems.push(problem);
  });
  context.on('weberror', (error) => problems.push(`Uncaught: ${error.error().stack}`));
  return problems;
}

/** Every test fails on a request to another host, on diary content in one, and on an uncaught error. */
export const test = base.extend({
  context: async ({ context, baseURL }, use) => {
    const problems = watchContext(context, baseURL);
    await use(context);
    expect(problems).toEqual([]);
  },
});

/** Offline: the API is out of reach, and the app's own files still load. Resolves to the way back. */
export async function goOffline(context) {
  const isApi = (url) => ACCOUNT_CALLS.test(url.pathname);
  await context.route(isApi, (route) => route.abort('internetdisconnected'));
  return () => context.unroute(isApi);
}

export { expect };
