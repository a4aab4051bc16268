import { getTimestamp } from '../../database/timestamp';
import { ApiError } from '../../http/api-error';
import type { FileAccessService } from '../files/file-access.service';
import type { FileItemRow } from '../files/file-item.model';
import type { AuthenticatedUser, SessionService } from '../sessions/session.service';

/** Lets a player or a TV, which sends no Authorization header, read one file on a user's behalf. */
export interface FileGrant {
  userId: string;
  sessionId: string;
  fileItemId: string;
  expiresAt: string;
}

export class FileGrantService {
  constructor(
    private readonly sessionService: SessionService,
    private readonly fileAccessService: FileAccessService,
  ) {}

  async createGrant(
    user: AuthenticatedUser,
    fileItemId: string,
    lifetimeMs: number,
  ): Promise<{ grant: FileGrant; file: FileItemRow }> {
    const file = await this.fileAccessService.getReadableFile(user.id, fileItemId);
    const expiresAt = getTimestamp(lifetimeMs);
    return { file, grant: { userId: user.id, sessionId: user.sessionId, fileItemId, expiresAt } };
  }

  /** Checks the session and the user's access anew, so that revoking either ends the grant. */
  async getGrantedFile(grant: FileGrant | undefined): Promise<FileItemRow> {
    const isCurrent = grant !== undefined && grant.expiresAt > getTimestamp();
    if (!isCurrent || !(await this.sessionService.isSessionActive(grant.sessionId))) {
      throw new ApiError('not_found', 'the token in the URL is unknown, revoked or expired');
    }
    return this.fileAccessService.getReadableFile(grant.userId, grant.fileItemId);
  }
}
