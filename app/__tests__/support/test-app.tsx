import { fireEvent, render, screen } from '@testing-library/react-native';
import { FAKE_VIEWS } from '../../../dev/fakes/app/fake-views';
import { HomestowApp } from '../../src/presentation/HomestowApp';
import { addCleanup } from './cleanup';
import { startServices } from './test-phone';

/** Renders the real app on `phone`. After `terminate`, a second launch is a cold start. */
export async function launchApp(phone, views = {}) {
  const { services, stopServices } = await startServices(phone);
  const view = render(<HomestowApp services={services} views={{ ...FAKE_VIEWS, ...views }} />);
  addCleanup(() => view.unmount());

  async function terminate() {
    view.unmount();
    await stopServices();
  }

  return { services, view, terminate };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectChip(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}
