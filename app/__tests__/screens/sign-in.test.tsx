import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, launchApp, pressButton } from '../support/test-app';
import { startClaimedDevice, startTestDevice } from '../support/test-device';
import { createPhone, createSignedInPhone } from '../support/test-phone';
import { findCaptchaUri, listSessionModels, submitSignIn } from '../support/test-sign-in';

/** Opens Sign-in on a signed-out phone that remembers the drive and cannot discover it. */
async function openSignIn() {
  const { device, owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  phone.secureStorage.items.clear();
  phone.serviceBrowser.advertisedUrls = [];
  await launchApp(phone);
  return { device, owner, phone };
}

async function openSignInFromWelcome(device) {
  await launchApp(createPhone(device));
  await pressButton('Sign in');
}

/** Runs `action` and waits until another captcha has replaced the current one. */
async function expectNewCaptcha(action) {
  const previousUri = await findCaptchaUri();
  await action();
  await waitFor(async () => expect(await findCaptchaUri()).not.toBe(previousUri));
}

it('acceptance check 2: a wrong code shows an error and a new image, and creates no session', async () => {
  const { owner, phone } = await openSignIn();

  await expectNewCaptcha(() => submitSignIn({ answer: 'XXXXX' }));

  expect(await screen.findByText(/That code didn’t match the picture/)).toBeVisible();
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  expect(await phone.secureStorage.getItem('session')).toBeNull();
  expect(await listSessionModels(owner)).toHaveLength(1);
});

it('acceptance check 3: the sixth attempt shows a lockout of 15 minutes', async () => {
  const { owner } = await openSignIn();
  for (let index = 0; index < 5; index++) {
    await expectNewCaptcha(() => submitSignIn({ password: 'wrong password' }));
    await screen.findByText(/Wrong username or password/);
  }

  await submitSignIn();

  expect(await screen.findByText(/is locked.*Try again in 15 minutes, at \d/)).toBeVisible();
  expect(await listSessionModels(owner)).toHaveLength(1);
});

it('signs in from Welcome when the keyboard types "Anna " for anna', async () => {
  const { device } = await startClaimedDevice();
  const member = await device.createMember('anna');
  await openSignInFromWelcome(device);

  await fillField('Device code', device.deviceCode.toLowerCase());
  await submitSignIn({ username: 'Anna ', answer: 'heart' });

  expect(await screen.findByText('No files yet')).toBeVisible();
  expect(await listSessionModels(member)).toContain('Demo phone');
});

it('signs in to a claimed drive that is picked in Device Discovery', async () => {
  const { device } = await startClaimedDevice();
  await launchApp(createPhone(device));

  await pressButton('Set up a new device');
  await pressButton(/Already set up/);
  await submitSignIn();

  expect(await screen.findByText('No files yet')).toBeVisible();
});

it('finds a typed device code at the remembered address of the last-used drive', async () => {
  const { device } = await openSignIn();

  await pressButton('Use another drive');
  await fillField('Device code', device.deviceCode);

  expect(await screen.findByText('Found Test drive.')).toBeVisible();
});

it('offers setup for the code of an unclaimed drive', async () => {
  const device = await startTestDevice();
  await openSignInFromWelcome(device);

  await fillField('Device code', device.deviceCode);
  await pressButton('Set up');

  expect(await screen.findByText('Set up your drive')).toBeVisible();
});

it('explains a device code that no drive has', async () => {
  await openSignInFromWelcome(await startTestDevice());

  await fillField('Device code', '0000-0000-0000-0000');

  expect(await screen.findByText('Can’t find that drive')).toBeVisible();
});

it('signs in with the captcha that the refresh button loads', async () => {
  await openSignIn();

  await expectNewCaptcha(() => pressButton('Show a new picture'));
  await submitSignIn();

  expect(await screen.findByText('No files yet')).toBeVisible();
});

it('gives each invalid field its own message', async () => {
  await openSignInFromWelcome(await startTestDevice());
  await fillField('Username', 'anna lee');

  await pressButton('Sign in');

  expect(await screen.findByText(/16 letters and digits of the device code/)).toBeVisible();
  expect(screen.getByText('Use only the letters a–z, digits and underscores.')).toBeVisible();
  expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
  expect(screen.getByText('Type the code that the picture shows.')).toBeVisible();
});

it('moves the focus to the next field on Return', async () => {
  await openSignInFromWelcome(await startTestDevice());
  const passwordInput = (await screen.findByLabelText('Password')).parent.instance;
  passwordInput.focus = jest.fn();

  fireEvent(screen.getByLabelText('Username'), 'submitEditing');

  expect(passwordInput.focus).toHaveBeenCalledTimes(1);
});

it('marks the fields for password managers', async () => {
  await openSignInFromWelcome(await startTestDevice());

  expect(await screen.findByLabelText('Username')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

it('returns to Sign-in with an explanation when the drive has revoked the session', async () => {
  const { owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  await owner.post('/auth/sign-out');

  await launchApp(phone);
  await findCaptchaUri();

  expect(await screen.findByText('You were signed out')).toBeVisible();
});
