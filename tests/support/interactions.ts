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

/** Fills and saves the date form, starting from Dates. `reminder` is a segment's label. */
export async function addKeyDate({ label, date, time = undefined, reminder = undefined }) {
  await pressButton('Add date');
  await typeText('What is it?', label);
  await pickValue('Date', date);
  if (time) await pickValue('Time', time);
  if (reminder) await pressControl('radio', reminder);
  await pressButton('Save date');
}

/** Answers from the question on screen onward, with the answers' labels. */
export async function answerQuestions(answerLabels) {
  for (const answerLabel of answerLabels) {
    await pressControl('radio', answerLabel);
    await screen.findByRole('radio', { name: answerLabel, checked: true });
    await pressButton(/^(Next|See my results)$/);
  }
}
