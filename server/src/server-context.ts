import type { Logger } from '@homestow/runtime';
import type Emittery from 'emittery';
import type { BackgroundTasks } from './background-tasks';
import type { Configuration } from './configuration';
import type { Database } from './database/database';
import type { DataDirectory } from './storage/data-directory';

/** How a feature informs the features that depend on it, without importing them. */
export interface ServerEvents {
  /** After the commit of a change to any of the user's file items. */
  filesChanged: { userId: string };
  /** After the commit that deleted the sessions. */
  sessionsRevoked: { sessionIds: string[] };
  /**
   * Before the user's files and row are deleted. Each listener deletes its own data of that user.
   * The event is repeated after a crash, so listeners are idempotent.
   */
  userRemoving: { userId: string };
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
