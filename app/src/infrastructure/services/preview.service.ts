import type { DocumentPreview, PendingPreview } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import { CancellationError } from '../../domain/errors';

export class PreviewService {
  constructor(private readonly apiClient: ApiClient) {}

  /** Resolves when the drive has converted the document. The drive delays each 202 response. */
  async waitForPreview(fileItemId: string, signal: AbortSignal): Promise<DocumentPreview> {
    while (!signal.aborted) {
      const response = await this.apiClient.get<DocumentPreview | PendingPreview>(
        `/files/${fileItemId}/preview`,
      );
      if ('pages' in response) {
        return response;
      }
    }
    throw new CancellationError('signal was aborted before the preview was ready');
  }
}
