import { screen, waitFor } from '@testing-library/react-native';
import { FakePhone } from '../../../dev/fakes/app/fake-phone';
import { addCleanup } from '../support/cleanup';
import { launchApp, openTab, pressButton } from '../support/test-app';
import { launchWithFiles } from '../support/test-files-tab';

function BrokenScanner() {
  throw new RangeError('cannot render');
}

async function launchAndCrash() {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  addCleanup(() => consoleSpy.mockRestore());
  const phone = new FakePhone();
  await launchApp(phone, { QrScanner: BrokenScanner });
  await pressButton('Set up a new device');
  await pressButton('Scan the QR label');
  await screen.findByText('Homestow ran into a problem');
  return phone;
}

describe('an error while rendering', () => {
  it('offers a restart that returns to the first screen', async () => {
    await launchAndCrash();

    await pressButton('Restart Homestow');

    expect(await screen.findByRole('button', { name: 'Set up a new device' })).toBeOnTheScreen();
  });

  it('is reported', async () => {
    const phone = await launchAndCrash();

    expect(phone.crashReporter.reports).toMatchObject([{ errorClass: 'RangeError' }]);
  });
});

describe('an unexpected error that the app handles', () => {
  it('is reported when an action fails', async () => {
    const { phone } = await launchWithFiles();
    jest.spyOn(phone.filePicker, 'pickFiles').mockRejectedValue(new TypeError('picker failed'));

    await pressButton('Upload');

    await screen.findByText('Something went wrong. Try again.');
    expect(phone.crashReporter.reports).toMatchObject([{ errorClass: 'TypeError' }]);
  });

  it('is reported when a backup scan fails', async () => {
    const { phone } = await launchWithFiles();
    jest.spyOn(phone.photoLibrary, 'listAssets').mockRejectedValue(new TypeError('query failed'));

    await openTab('Backup');
    await pressButton('Back up now');

    await waitFor(() => expect(phone.crashReporter.reports[0]?.errorClass).toBe('TypeError'));
  });
});
