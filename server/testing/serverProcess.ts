import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/** The real entry point in a process of its own. Rejects with its output if it does not start. */
export function spawnServer(
  environment: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: { NODE_ENV: 'test', PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  const kill = async (signal: NodeJS.Signals): Promise<number | null> => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };

  return new Promise((resolve, reject) => {
    let errors = '';
    child.stderr.on('data', (text) => (errors += text));
    child.stdout.on('data', (text) => {
      const port = /is on port (\d+)/.exec(String(text))?.[1];
      if (port) resolve({ url: `http://127.0.0.1:${port}`, pid: Number(child.pid), kill });
    });
    closed.then(() => reject(new Error(`exit ${child.exitCode}: ${errors}`)), reject);
  });
}
