import { backupDirectorySchema, backupFailureSchema, hashCheckSchema } from '@homestow/contract';
import type { Router } from 'express';
import type { BackupService } from './backup.service';

export function addBackupRoutes(router: Router, backupService: BackupService): void {
  router.post('/backup/hash-check', async (request, response) => {
    const { contentHashes } = hashCheckSchema.parse(request.body);
    response.json(await backupService.checkHashes(request.user.id, contentHashes));
  });

  router.post('/backup/directory', async (request, response) => {
    const { name } = backupDirectorySchema.parse(request.body);
    response.json(await backupService.ensureBackupDirectory(request.user.id, name));
  });

  router.post('/backup/failures', async (request, response) => {
    const { localAssetId } = backupFailureSchema.parse(request.body);
    await backupService.reportFailure(request.user.id, localAssetId);
    response.status(204).end();
  });
}
