import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';

import { TestDatePicker } from './test-date-picker';
import type { TestDevice } from './test-device';
import { createSignedInDevice } from './test-troop';

export const user = userEvent.setup();

// Server snapshots reach the app at any moment, so no `act` scope can contain every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function renderApp(device: TestDevice) {
  return render(<App services={device.services} datePicker={TestDatePicker} />);
}

/** Signs `member` in on a new device and shows the app as it opens on `sectionId`. */
export async function renderSection(member, sectionId: string, overrides = {}) {
  const device = await createSignedInDevice(member, overrides);
  device.services.preferences.update({ lastSectionId: sectionId });
  renderApp(device);
  return device;
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string) {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Answers the open date or time picker with `value`. */
export async function confirmPicker(value: string) {
  fireEvent.changeText(await screen.findByLabelText('Picker value'), value);
}
