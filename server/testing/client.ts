import { request } from 'node:http';

export const diarist = { email: 'diarist@example.com', password: 'plum river stone' };
export const guess = { ...diarist, password: 'not the password' };

export const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status);
export const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));
export const countOf = (values, wanted) => values.filter((value) => value === wanted).length;

/** Plain HTTP, since fetch would tidy up paths and the Host header. */
export function clientFor(url: string, commonHeaders = {}) {
  const send = (method, path, headers = {}, payload = undefined) =>
    new Promise((resolve, reject) => {
      const options = { method, path, agent: false, headers: { ...commonHeaders, ...headers } };
      request(url, options, (response) => {
        let text = '';
        response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
        response.on('error', reject).on('end', () => {
          const isJson = text && response.headers['content-type']?.includes('json');
          const body = isJson ? JSON.parse(text) : undefined;
          resolve({ status: response.statusCode, headers: response.headers, text, body });
        });
      })
        .on('error', reject)
        .end(payload);
    });
  const json = (method, path, body, headers = {}) =>
    send(method, path, { 'content-type': 'application/json', ...headers }, JSON.stringify(body));
  const bearer = (token) => ({ authorization: `Bearer ${token}` });

  return {
    send,
    withHeaders: (headers) => clientFor(url, headers),
    from: (address) => clientFor(url, { 'x-forwarded-for': address }),
    get: (path) => send('GET', path),
    submit: (path, fields) =>
      send(
        'POST',
        path,
        { 'content-type': 'application/x-www-form-urlencoded' },
        new URLSearchParams(fields).toString(),
      ),
    signUp: (credentials = diarist) => json('POST', '/auth/signup', credentials),
    logIn: (credentials = diarist) => json('POST', '/auth/login', credentials),
    logOut: (token) => send('POST', '/auth/logout', bearer(token)),
    askReset: (email = diarist.email) => json('POST', '/auth/reset', { email }),
    finishReset: (token, password) => json('POST', '/auth/reset/finish', { token, password }),
    trial: (token, startedAt = '2027-03-09T12:00:00Z') =>
      json('PUT', '/account/trial', { startedAt }, bearer(token)),
    deleteAccount: (token) => send('DELETE', '/account', bearer(token)),
  };
}
