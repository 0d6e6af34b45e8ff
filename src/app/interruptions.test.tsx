import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { writeNote } from '@testing/entries';
import { CREDENTIALS, openTab, press, renderApp, settle, typeInto } from '@testing/renderApp';

test('opening a note whose edit was cut off goes on with that edit', async () => {
  const app = await renderApp({ prepare: (diary) => writeNote(diary) });
  await openTab('Notes');
  await press(/A long day/);
  await typeInto('What was going on?', 'A long day. And a late call.');
  app.unmount();

  await renderApp({ disk: app.disk });
  await openTab('Notes');
  await press(/A long day/);
  expect(screen.getByLabelText('What was going on?')).toHaveDisplayValue(
    'A long day. And a late call.',
  );
  await press('Save');
  expect(screen.getByText('A long day. And a late call.')).toBeOnTheScreen();
  expect(screen.queryByText(/Unfinished/)).toBeNull();
});

test('a dialog closes when a reminder opens a screen over it', async () => {
  const { scheduler } = await renderApp();
  await press('+Custom');
  act(() => scheduler.tap('checkin'));
  await settle();
  await press('Close');
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('someone who signs out of a full device can sign in again', async () => {
  const { device, launch } = await renderApp();
  device.keyValue.capacity = device.keyValue.used();
  await act(() => launch.account.signOut());
  await act(() => launch.account.logIn(CREDENTIALS));
  await settle();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('the offer to import leaves with the first drink, whose toast is read out', async () => {
  const { launch } = await renderApp();
  await act(() => launch.account.signOut());
  await act(() => launch.account.logIn(CREDENTIALS));
  await settle();
  expect(screen.getByText(/no diary yet/)).toBeOnTheScreen();
  await press('+250 ml');
  expect(screen.queryByText(/no diary yet/)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Added 250 ml');
});

test('a lapsed subscriber is told that the subscription ended, not the trial', async () => {
  await renderApp();
  await openTab('Settings');
  await press('See plans');
  await press(/^Subscribe/);
  await press('Test store');
  await press('End trial');
  await press('Expire subscription');
  await press('Back');
  expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
  await openTab('Today');
  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
});
