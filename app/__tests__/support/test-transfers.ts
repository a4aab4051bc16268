import { once } from 'node:events';
import { ConnectionError } from '../../src/domain/errors';

/** Sets the files that the user chooses in the system's picker. */
export function offerFiles(phone, contentsByName) {
  phone.filePicker.chooseFiles = async () =>
    Object.entries(contentsByName).map(([name, content]) => new File([content], name));
}

/** The first PUT from `minOffset` hangs until it is aborted. Resolves with its request. */
export function stallNextChunk(phone, minOffset = 0) {
  const putRange = phone.fileTransfer.putRange.bind(phone.fileTransfer);
  return new Promise(resolve => {
    phone.fileTransfer.putRange = async request => {
      if (request.startOffset < minOffset) {
        return putRange(request);
      }
      phone.fileTransfer.putRange = putRange;
      resolve(request);
      await once(request.signal, 'abort');
      throw new ConnectionError('PUT request was aborted');
    };
  });
}
