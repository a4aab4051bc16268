import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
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
  const options = { name, disabled: false };
  let button;
  // A render can replace the button while the search resolves, and a press on the old one is lost.
  while (!button) {
    await screen.findByRole('button', options);
    [button] = screen.queryAllByRole('button', options);
  }
  fireEvent.press(button);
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

/** Testing Library's role query and `toBeChecked` recognize only the switch of iOS. */
async function findSwitch(name) {
  const element = await screen.findByLabelText(name);
  expect(element).toHaveProp('accessibilityRole', 'switch');
  return element;
}

export async function setSwitch(name, value) {
  fireEvent(await findSwitch(name), 'valueChange', value);
}

export async function isSwitchOn(name) {
  const { props } = await findSwitch(name);
  return Platform.OS === 'android' ? props.on : props.value;
}
