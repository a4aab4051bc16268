import { createUploadSchema, writeUploadQuerySchema } from '@homestow/contract';
import type { Router } from 'express';
import type { UploadService } from './upload.service';

export function addUploadRoutes(router: Router, uploadService: UploadService): void {
  router.post('/uploads', async (request, response) => {
    const uploadRequest = createUploadSchema.parse(request.body);
    const { upload, isNew } = await uploadService.createUpload(request.user.id, uploadRequest);
    response.status(isNew ? 201 : 200).json(upload);
  });

  router.get('/uploads/:id', async (request, response) => {
    response.json(await uploadService.getUpload(request.user.id, request.params.id));
  });

  router.put('/uploads/:id', async (request, response) => {
    const { offset } = writeUploadQuerySchema.parse(request.query);
    // Phones read the response only after they have sent the whole body, so discard the rest.
    response.once('finish', () => request.resume());
    const upload = await uploadService.writeChunk(
      request.user.id,
      request.params.id,
      offset,
      request,
    );
    const isCommitting = upload.offset === upload.sizeBytes && upload.fileItem === null;
    response.status(isCommitting ? 202 : 200).json(upload);
  });

  router.delete('/uploads/:id', async (request, response) => {
    await uploadService.cancelUpload(request.user.id, request.params.id);
    response.sendStatus(204);
  });
}
