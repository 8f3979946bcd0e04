import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const DEFAULT_FLUSH_MS = 1000;
const FLUSH_STEP_COUNT = 10;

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

/** On Android an open modal is its own window, which receives all input. */
function findOpenModal() {
  return screen.UNSAFE_queryAllByType('Modal').at(-1);
}

function getControl(role, name) {
  return within(findOpenModal() ?? screen.root).getByRole(role, { name });
}

/** Sends the click that TalkBack sends. A touch would start a ripple, which Jest's preset lacks. */
export async function pressControl(role, name) {
  fireEvent(getControl(role, name), 'click');
  await flushTimers();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function longPressButton(name) {
  fireEvent(getControl('button', name), 'longPress');
  await flushTimers();
}

/** Replaces the text of the field that has `label`. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushTimers();
}

export function pressHardwareBack() {
  const modal = findOpenModal();
  return actAndFlush(
    modal ? modal.props.onRequestClose : () => DeviceEventEmitter.emit('hardwareBackPress'),
  );
}
