import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { CreateUploadRequest, FileItem } from '@homestow/contract';
import type { Services } from '../../server/src/services';

/** Stores a file through the upload protocol. */
export async function seedFile(
  services: Services,
  userId: string,
  content: Buffer,
  fields: Pick<CreateUploadRequest, 'name' | 'parentId' | 'takenAt'>,
): Promise<FileItem> {
  const { upload } = await services.upload.createUpload(userId, {
    ...fields,
    sizeBytes: content.length,
    contentHash: createHash('sha256').update(content).digest('hex'),
  });
  let { fileItem } = await services.upload.writeChunk(userId, upload.id, 0, Readable.from(content));
  while (!fileItem) {
    ({ fileItem } = await services.upload.getUpload(userId, upload.id));
  }
  return fileItem;
}
