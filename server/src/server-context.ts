import type Emittery from 'emittery';
import type { BackgroundTasks } from './background-tasks';
import type { Configuration } from './configuration';
import type { Database } from './database/database';
import type { Logger } from './logger';
import type { DataDirectory } from './storage/data-directory';

/** How a feature informs the features that depend on it, without importing them. */
export interface ServerEvents {
  /** After the commit of a change to any of the user's file items. */
  filesChanged: { userId: string };
}

/** The infrastructure that every service receives. */
export interface ServerContext {
  configuration: Configuration;
  dataDirectory: DataDirectory;
  database: Database;
  events: Emittery<ServerEvents>;
  logger: Logger;
  tasks: BackgroundTasks;
}
