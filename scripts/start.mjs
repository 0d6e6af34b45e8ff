import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_SETTINGS, installIfNeeded, scriptOf } from './commands.mjs';
import { choosePort } from './ports.mjs';

installIfNeeded();
const require = createRequire(import.meta.url);
const { lanNetwork } = require('lan-network');
const { drawQrCode } = await import('./qrCode.mjs');

const LOOPBACK = '127.0.0.1';

/** @type {import('node:child_process').ChildProcess[]} */
const servers = [];
let stopping = false;

/** @returns {void} */
function stopServers() {
  stopping = true;
  for (const server of servers) server.kill();
}

/**
 * Starts one of the two servers. When either ends, so does the other.
 * @param {string} name
 * @param {string[]} nodeArgs
 * @param {Record<string, string>} settings
 * @returns {void}
 */
function startServer(name, nodeArgs, settings) {
  const server = spawn(process.execPath, nodeArgs, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...settings },
  });
  server.once('exit', (code) => {
    if (!stopping && code !== 0) {
      console.error(`${name} stopped. The messages above say why.`);
      process.exitCode = 1;
    }
    stopServers();
  });
  servers.push(server);
}

/**
 * @param {string} url
 * @returns {Promise<void>} Resolves once the address answers, or the servers are stopping.
 */
async function answering(url) {
  while (!stopping) {
    const reply = await fetch(url).catch(() => undefined);
    await reply?.body?.cancel();
    if (reply?.ok) return;
    await sleep(250);
  }
}

// Other values are ignored, since some shells set HOST to the computer's name.
const onLoopbackOnly = [LOOPBACK, 'localhost'].includes(process.env.HOST ?? '');
const listenOn = onLoopbackOnly ? LOOPBACK : '0.0.0.0';
const address = onLoopbackOnly
  ? LOOPBACK
  : process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    (await lanNetwork({ noProbe: true, noDhcp: true })).address;
const appPort = await choosePort({ setting: 'PORT', usual: 8081, host: listenOn });
const apiPort = await choosePort({
  setting: 'API_PORT',
  usual: 3000,
  host: listenOn,
  reserved: appPort,
});
const apiUrl = `http://${address}:${apiPort}`;

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopServers);
process.on('exit', stopServers);
// A signal sent to npm alone ends the shell between npm and this script, and goes no further.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && stopServers(), 500).unref();

startServer('The sign-in server', ['--import', 'tsx', 'server/main.ts'], {
  HOST: listenOn,
  PORT: String(apiPort),
  PUBLIC_URL: process.env.PUBLIC_URL || apiUrl,
});
startServer(
  "Expo's development server",
  [
    scriptOf('expo'),
    'start',
    ...['--port', String(appPort), '--host', onLoopbackOnly ? 'localhost' : 'lan'],
    ...process.argv.slice(2),
  ],
  {
    ...EXPO_SETTINGS,
    EXPO_PUBLIC_API_PORT: String(apiPort),
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  },
);

await answering(`http://${LOOPBACK}:${apiPort}/health`);
await answering(`http://${LOOPBACK}:${appPort}/status`);

if (!stopping) {
  const phoneUrl = `exp://${address}:${appPort}`;
  const phoneHint =
    address === LOOPBACK
      ? 'reachable from this computer only'
      : 'scan the code with Expo Go, on the same network';
  console.log(`
${drawQrCode(phoneUrl)}

  Browser   http://localhost:${appPort}
  Phone     ${phoneUrl} (${phoneHint})
  Sign-in   ${apiUrl}

An iPhone needs an Expo account: see docs/release.md. Ctrl+C stops both servers.
`);
}
