import { ACCOUNTS_STATEMENTS } from './001-accounts';
import { FILES_STATEMENTS } from './002-files';
import { SIGN_IN_STATEMENTS } from './003-sign-in';
import { TRASH_STATEMENTS } from './004-trash';
import { NOTIFICATIONS_STATEMENTS } from './005-notifications';
import { BACKUP_STATEMENTS } from './006-backup';
import { MEDIA_STATEMENTS } from './007-media';
import { PHOTOS_STATEMENTS } from './008-photos';
import { CIRCLES_STATEMENTS } from './009-circles';
import { SHARE_LINKS_STATEMENTS } from './010-share-links';
import { INTEGRITY_STATEMENTS } from './011-integrity';

/** The SQL statements of each migration, in order. A released migration never changes. */
export const MIGRATIONS: Record<string, string[]> = {
  '001-accounts': ACCOUNTS_STATEMENTS,
  '002-files': FILES_STATEMENTS,
  '003-sign-in': SIGN_IN_STATEMENTS,
  '004-trash': TRASH_STATEMENTS,
  '005-notifications': NOTIFICATIONS_STATEMENTS,
  '006-backup': BACKUP_STATEMENTS,
  '007-media': MEDIA_STATEMENTS,
  '008-photos': PHOTOS_STATEMENTS,
  '009-circles': CIRCLES_STATEMENTS,
  '010-share-links': SHARE_LINKS_STATEMENTS,
  '011-integrity': INTEGRITY_STATEMENTS,
};
