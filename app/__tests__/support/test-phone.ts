import { FakePhone } from '../../../dev/fakes/app/fake-phone';
import { AppServices } from '../../src/infrastructure/services/app-services';
import { addCleanup } from './cleanup';

/** Returns a phone with a fresh install, on the same LAN as `device`. */
export function createPhone(device) {
  const phone = new FakePhone();
  phone.serviceBrowser.advertisedUrls = [device.url];
  return phone;
}

/** Returns a phone that holds the session of `client`. A refresh by the app signs `client` out. */
export function createSignedInPhone(client) {
  const { url, deviceCode } = client.server;
  const profile = { deviceCode, name: 'Test drive', localUrls: [url], remoteUrl: null };
  const phone = createPhone(client.server);
  phone.settingsStorage.items.set('lastDevice', JSON.stringify(profile));
  phone.secureStorage.items.set('session', JSON.stringify(client.session));
  return phone;
}

/** Starts the app's services without React, as a background task does. */
export async function startServices(phone) {
  const services = new AppServices(phone);
  const stopServices = () => services.session.store.getState().account?.stop();
  addCleanup(stopServices);
  await services.session.restoreSession();
  return { services, account: services.session.store.getState().account, stopServices };
}
