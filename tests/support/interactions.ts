import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function pressDialogButton(name) {
  const dialog = await screen.findByRole('alertdialog');
  await fireEvent.press(within(dialog).getByRole('button', { name }));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, isOn) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

/** Chooses a `YYYY-MM-DD` date or an `HH:mm` time in the field named `label`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await typeText(`${label} picker`, value);
  await pressButton('Done');
}
