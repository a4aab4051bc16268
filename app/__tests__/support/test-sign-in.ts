import { screen } from '@testing-library/react-native';
import { DEFAULT_CAPTCHA_ANSWER } from '../../../dev/fakes/server/fake-captcha-text-source';
import { fillField, pressButton } from './test-app';
import { TEST_PASSWORD } from './test-device';

export async function findCaptchaUri() {
  return (await screen.findByLabelText('Picture of the verification code')).props.source.uri;
}

/** Fills and submits Sign-in, once its drive is selected. */
export async function submitSignIn({
  username = 'owner',
  password = TEST_PASSWORD,
  answer = DEFAULT_CAPTCHA_ANSWER,
} = {}) {
  await findCaptchaUri();
  await fillField('Username', username);
  await fillField('Password', password);
  await fillField('Verification code', answer);
  await pressButton('Sign in');
}

export async function listSessionModels(client) {
  return (await client.get('/me/sessions')).body.items.map(session => session.clientModel);
}

/** Signs in without screens, and returns the account. */
export async function signInToDevice(services, device, username) {
  const { deviceCode } = device;
  const { profile } = await services.signIn.findDevice(deviceCode);
  await services.signIn.submitSignIn(profile, {
    deviceCode,
    username,
    password: TEST_PASSWORD,
    captchaId: (await services.signIn.fetchCaptcha(profile)).id,
    answer: DEFAULT_CAPTCHA_ANSWER,
  });
  return services.session.store.getState().account;
}
