import { once } from 'node:events';
import { createServer } from 'node:net';
import { fail } from './commands.mjs';

/**
 * @param {number} port
 * @param {string} host
 * @returns {Promise<boolean>}
 */
async function isFree(port, host) {
  // macOS and Windows let one program take all addresses while another holds loopback.
  for (const address of new Set([host, '127.0.0.1'])) {
    const probe = createServer().listen(port, address);
    try {
      await once(probe, 'listening');
    } catch (error) {
      const { code } = /** @type {NodeJS.ErrnoException} */ (error);
      if (code === 'EADDRINUSE' || code === 'EACCES') return false;
      throw error;
    }
    await once(probe.close(), 'close');
  }
  return true;
}

/**
 * The port that a setting names, or else the first free one from the usual port up.
 * @param {{ setting: string, usual: number, host: string, reserved?: number }} wish
 * @returns {Promise<number>}
 */
export async function choosePort({ setting, usual, host, reserved }) {
  const named = process.env[setting];
  let port = Number(named || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    fail(`${setting} is "${named}". Set it to a number from 1 to 65535.`);
  }
  while (port === reserved || !(await isFree(port, host))) {
    if (named) fail(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`);
    port += 1;
  }
  if (!named && port !== usual) console.log(`Port ${usual} is taken, so using ${port}.`);
  return port;
}
