import { Umzug } from 'umzug';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ name: string }>('SELECT name FROM migrations');
  return rows.map(row => row.name);
}

function applyMigration(database: Database, name: string, statements: string[]): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const statement of statements) {
      await database.sequelize.query(statement, { transaction });
    }
    await database.executeStatement('INSERT INTO migrations VALUES ($name)', { name }, transaction);
  });
}

async function migrateDatabase(database: Database): Promise<void> {
  await database.sequelize.query('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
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

export async function openDatabase(databasePath: string): Promise<Database> {
  const database = new Database(databasePath);
  // WAL mode persists in the file. `synchronous=FULL` is the default of every connection.
  await database.sequelize.query('PRAGMA journal_mode = WAL');
  await migrateDatabase(database);
  return database;
}
