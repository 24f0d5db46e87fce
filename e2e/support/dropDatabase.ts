import { Client, escapeIdentifier } from 'pg';

import { getDatabaseUrl } from './environment';

async function dropDatabase(databaseName: string | undefined) {
  if (!databaseName) throw new Error('usage: dropDatabase.ts <database name>');

  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}

void dropDatabase(process.argv[2]);
