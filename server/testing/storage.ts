import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

export interface Storage {
  /** The settings that point a server at it. */
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

export async function runOnPostgres(connectionString: string, query: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(query).finally(() => client.end());
}

/** An empty data folder and, given a PostgreSQL server, an empty database on it. */
export async function createStorage(postgresUrl?: string): Promise<Storage> {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'diary-server-'));
  const removeFolder = async (): Promise<void> => rmSync(DATA_DIR, { recursive: true });
  if (!postgresUrl) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `diary_test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await removeFolder();
      await runOnPostgres(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
