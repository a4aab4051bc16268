import type { NotificationType } from '@homestow/contract';

/** The texts that services show without React. The compiler checks them against the resources. */
export type ServiceTextKey =
  | `backup.progressNotification.${'channelName' | 'title' | 'body'}`
  | `backup.reminder.${'title' | 'body'}`
  | `notifications.${NotificationType | 'backupStopped'}.${'title' | 'body'}`
  | `notifications.channels.${'backup' | 'circle'}`;

export type Translate = (
  key: ServiceTextKey,
  values?: Record<string, string | number | null>,
) => string;
