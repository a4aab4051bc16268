import type { FakePhone } from '../fakes/app/fake-phone';

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function saveFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

/** The phone's picker opens the browser's, and a file that leaves the app becomes a download. */
export function connectBrowserFiles(phone: FakePhone): void {
  phone.filePicker.chooseFiles = chooseFiles;
  phone.galleryWriter.onFileReceived = saveFile;
  phone.shareSheet.onFileReceived = saveFile;
}
