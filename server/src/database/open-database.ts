import { OperatorError } from '@homestow/runtime';
import { DatabaseError } from 'sequelize';
import { Umzug } from 'umzug';
import { hasErrorCode } from '../storage/file-system';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ name: string }>('SELECT name FROM migrations');
  return rows.map(row => row.name);
}

function applyMigration(database: Database, name: string, statements: string[]): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const statement of statements) {
      await database.writeConnection.query(statement);
    }
    await database.executeStatement('INSERT INTO migrations VALUES ($name)', { name }, transaction);
  });
}

async function assertKnownSchema(database: Database, databasePath: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const unknownNames = appliedNames.filter(name => !Object.hasOwn(MIGRATIONS, name));
  if (unknownNames.length > 0) {
    throw new OperatorError(
      `The database ${databasePath} has a newer schema than this version of Homestow ` +
        `(unknown migrations: ${unknownNames.join(', ')}). Install the newer version again.`,
    );
  }
}

async function migrateDatabase(database: Database, databasePath: string): Promise<void> {
  await database.writeConnection.query(
    'CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)',
  );
  await assertKnownSchema(database, databasePath);
  const umzug = new Umzug({
    logger: undefined,
    migrations: Object.entries(MIGRATIONS).map(([name, statements]) => ({
      name,
      up: (): Promise<void> => applyMigration(database, name, statements),
    })),
    // applyMigration records each name in the migration's own transaction. Umzug's separate log
    // step would let a crash leave a migration applied but unrecorded.
    storage: {
      executed: () => listAppliedMigrations(database),
      logMigration: () => Promise.resolve(),
      unlogMigration: () => Promise.resolve(),
    },
  });
  await umzug.up();
}

function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    ['SQLITE_CORRUPT', 'SQLITE_NOTADB'].some(code => hasErrorCode(error.parent, code))
  );
}

export async function openDatabase(databasePath: string): Promise<Database> {
  const database = new Database(databasePath);
  await database.connect();
  try {
    // WAL mode persists in the file. `synchronous=FULL` is the default of every connection.
    await database.writeConnection.query('PRAGMA journal_mode = WAL');
    await migrateDatabase(database, databasePath);
    // Otherwise most uploads create a file in /var/tmp, for the journal of a savepoint or trigger.
    await database.writeConnection.query('PRAGMA temp_store = MEMORY');
    return database;
  } catch (error) {
    await database.close();
    if (isCorruptionError(error)) {
      throw new OperatorError(
        `The database ${databasePath} is corrupted. Keep this data directory, and run ` +
          'restore-replica with an empty one.',
      );
    }
    throw error;
  }
}
