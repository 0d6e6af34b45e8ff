import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** A temporary folder to run the project's tools in. Call it outside a test; it removes itself. */
export function scratchProject() {
  const root = realpathSync(mkdtempSync(path.join(tmpdir(), 'diary-scratch-')));
  const at = (file: string) => path.join(root, file);
  afterAll(() => rmSync(root, { recursive: true, force: true }));

  return {
    at,
    copy(...files: string[]) {
      for (const file of files)
        cpSync(path.join(PROJECT_ROOT, file), at(file), { recursive: true });
    },
    linkPackages() {
      symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), at('node_modules'), 'junction');
    },
    write(file: string, text: string) {
      mkdirSync(path.dirname(at(file)), { recursive: true });
      writeFileSync(at(file), text);
    },
    node(args: string[], settings: Record<string, string> = {}) {
      return spawnSync(process.execPath, args, {
        cwd: root,
        encoding: 'utf8',
        env: { ...process.env, ...settings },
      });
    },
  };
}
