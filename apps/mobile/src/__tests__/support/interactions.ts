import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const DEFAULT_FLUSH_MS = 1000;
const FLUSH_STEP_COUNT = 10;

const user = userEvent.setup();

/** Advances the clock in steps, because React commits, and starts new timers, only between them. */
export async function flushTimers(durationMs = DEFAULT_FLUSH_MS) {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / FLUSH_STEP_COUNT));
  }
}

/** Does not await the result of `action`, which may need the clock to advance. */
export async function actAndFlush(action) {
  await act(async () => void action());
  await flushTimers();
}

export async function pressControl(role, name) {
  await user.press(screen.getByRole(role, { name }));
  await flushTimers();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function longPressButton(name) {
  await user.longPress(screen.getByRole('button', { name }));
  await flushTimers();
}

/** Replaces the text of the field that has `label`. */
export async function typeText(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await flushTimers();
}

/** On Android an open modal is its own window, and receives the button instead of the activity. */
export function pressHardwareBack() {
  const [modal] = screen.UNSAFE_queryAllByType('Modal');
  return actAndFlush(
    modal ? modal.props.onRequestClose : () => DeviceEventEmitter.emit('hardwareBackPress'),
  );
}
