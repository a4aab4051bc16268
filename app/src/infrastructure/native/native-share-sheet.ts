import Share from 'react-native-share';
import type { ShareSheet } from '../../domain/adapters/share-sheet';
import { convertToFileUri } from './file-uri';

export class NativeShareSheet implements ShareSheet {
  async shareFiles(filePaths: string[]): Promise<void> {
    const urls = filePaths.map(convertToFileUri);
    // On Android, `urls` offers only the apps that accept several files.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...content, failOnCancel: false });
  }

  async shareUrl(url: string): Promise<void> {
    await Share.open({ url, failOnCancel: false });
  }
}
