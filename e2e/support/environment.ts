import { existsSync } from 'node:fs';
import path from 'node:path';

import { getPorts } from '@dev/ports';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

// Runs with different values of E2E_PORT share no port, database or directory.
export const PORTS = getPorts(Number(process.env.E2E_PORT ?? 8180));
export const API_URL = `http://127.0.0.1:${PORTS.server}`;
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const RUN_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.e2e', String(PORTS.server));
export const EXPORT_DIRECTORY = path.resolve(
  process.env.E2E_EXPORT_DIRECTORY ?? path.join(RUN_DIRECTORY, 'preview'),
);

/** The address of another database on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
  url.pathname = databaseName;
  return url.href;
}

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}
