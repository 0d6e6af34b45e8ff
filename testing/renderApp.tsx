import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createLaunch } from '@/app/launch';
import { hideToast } from '@/shared/ui/toast';
import { createMemoryAdapters } from './memoryAdapters';

export const CREDENTIALS = { email: 'diarist@example.com', password: 'plum kettle lantern' };

/** Lets pending reads, writes and short timers finish. Timers are fake. */
export const settle = (milliseconds = 20) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/**
 * Launches the whole app on memory adapters. Unless `signedIn` is false, a new disk gets an account
 * with its trial running, and `prepare(diary)` may fill its diary before the first screen.
 * To relaunch, unmount and pass the old `disk`. Other options go to the memory device.
 */
export async function renderApp({ signedIn = true, prepare = undefined, ...options } = {}) {
  hideToast();
  const adapters = createMemoryAdapters(options);
  const launch = createLaunch(adapters);
  const workspace = () => launch.phase.getState().workspace;
  await launch.start();
  if (signedIn && !workspace()) {
    await launch.account.signUp(CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);
    await workspace().subscription.startTrial();
    await launch.account.finishGreeting();
  }
  await prepare?.(workspace().diary);
  const view = render(<App launch={launch} ready={Promise.resolve()} />);
  await settle();
  await settle();
  const { device } = adapters;
  return {
    ...adapters,
    launch,
    workspace,
    disk: device.keyValue.disk,
    unmount: view.unmount,
    /** Moves the clock and brings the app to the foreground. */
    async jumpTo(time) {
      device.setTime(time);
      act(() => device.foreground());
      await settle();
    },
  };
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  // Once for the screen, and once for what it draws after its first frame.
  await settle();
  await settle();
}

export const choose = (name) => press(name, 'radio');
export const openTab = (name) => press(name, 'tab');

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Answers the platform's own time picker with `HH:mm`. */
export async function pickTime(label, time) {
  const date = new Date(`2024-01-15T${time}:00Z`);
  if (Platform.OS === 'ios') {
    act(() => screen.getByLabelText(label).props.onValueChange({}, date));
  } else {
    await press(new RegExp(`^${label}, `));
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  }
  await settle();
}
