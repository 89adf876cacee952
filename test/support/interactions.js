import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './app';

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressRadio(name) {
  return pressControl('radio', name);
}

export function pressCheckbox(name) {
  return pressControl('checkbox', name);
}

export function pressSwitch(name) {
  return pressControl('switch', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Opens the area whose Track tile is titled `title`. */
export async function openTrackArea(title) {
  await openTab('Track');
  await pressButton(new RegExp(`^${title},`));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Opens the time picker with the button `name` and confirms the 'HH:mm' `time`. */
export async function pickTime(name, time) {
  await pressButton(name);
  await enterText('Time picker', time);
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Returns the accessible names of the visible elements with `role`, in screen order. */
export function listControlNames(role, name) {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel ?? props.children);
}
