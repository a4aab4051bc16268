import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPdf } from '../../../server/test/support/test-documents';
import { pressButton } from '../support/test-app';
import { launchAfterUpload } from '../support/test-viewer';

async function openFile(name, content) {
  const app = await launchAfterUpload(owner => owner.uploadFile(name, content));
  await pressButton(name);
  return app;
}

/** Opens a PDF that the native view cannot show. */
async function openPageImages(pageCount) {
  await openFile('report.pdf', createPdf(Array(pageCount).fill({ width: 200, height: 300 })));
  fireEvent(await screen.findByTestId('pdf-document'), 'error');
}

it('downloads a file that has no preview', async () => {
  const { phone } = await openFile('data.xyz');
  const downloadSpy = jest.spyOn(phone.fileDownloader, 'downloadFile');
  await screen.findByText('Preview not available');

  fireEvent.press(screen.getByLabelText('Download'));

  await waitFor(() => expect(downloadSpy).toHaveBeenCalledTimes(1));
});

it('closes when its file is deleted', async () => {
  await openFile('data.xyz');

  await pressButton('Delete');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

it('gives the PDF view a request that the drive answers with the file', async () => {
  await openFile('report.pdf', createPdf());

  const { url, headers } = (await screen.findByTestId('pdf-document')).props.request;

  expect(await (await fetch(url, { headers })).text()).toBe(createPdf().toString());
});

it('shows page images from the drive when the PDF view fails', async () => {
  await openPageImages(3);

  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

it('mounts only the pages near the screen', async () => {
  await openPageImages(40);

  await screen.findByLabelText('Page 1');

  expect(screen.queryByLabelText('Page 20')).toBeNull();
});

it('says that the preview is being prepared until a slow conversion ends', async () => {
  const { account } = await openFile('report.pdf', createPdf());
  const sendGet = account.apiClient.get.bind(account.apiClient);
  const getSpy = jest.spyOn(account.apiClient, 'get').mockImplementation(async (path, query) => {
    const body = await sendGet(path, query);
    return path.endsWith('/preview') ? { status: 'rendering' } : body;
  });
  const countPolls = () => getSpy.mock.calls.filter(([path]) => path.endsWith('/preview')).length;

  fireEvent(await screen.findByTestId('pdf-document'), 'error');
  await waitFor(() => expect(countPolls()).toBeGreaterThan(1));

  expect(screen.getByText('Preparing the preview…')).toBeOnTheScreen();
  getSpy.mockRestore();
  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('deletes downloaded PDF files at sign-out', async () => {
  const { phone, services } = await openFile('report.pdf', createPdf());
  phone.pdfCache.documents.set('report', 'file:///report.pdf');

  await services.session.signOut();

  expect(phone.pdfCache.documents.size).toBe(0);
});
