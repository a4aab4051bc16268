import { listFilesQuerySchema } from '@homestow/contract';
import type { Router } from 'express';
import { sendFile } from '../../http/send-file';
import type { DataDirectory } from '../../storage/data-directory';
import type { FileAccessService } from './file-access.service';
import type { FileListService } from './file-list.service';
import { getIntactOriginalPath } from './intact-original';

export function addFileRoutes(
  router: Router,
  fileListService: FileListService,
  fileAccessService: FileAccessService,
  dataDirectory: DataDirectory,
): void {
  router.get('/files', async (request, response) => {
    const query = listFilesQuerySchema.parse(request.query);
    response.json(await fileListService.listFiles(request.user.id, query));
  });

  router.get('/files/:id/stream', async (request, response) => {
    const file = await fileAccessService.getReadableFile(request.user.id, request.params.id);
    await sendFile(response, {
      filePath: await getIntactOriginalPath(dataDirectory, file),
      mimeType: file.mimeType,
      downloadName: file.name,
    });
  });
}
