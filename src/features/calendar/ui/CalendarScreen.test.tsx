import { screen, within } from '@testing-library/react-native';
import { AUTOMATIC, logDrink, logMeal } from '@testing/entries';
import { openTab, press, renderApp } from '@testing/renderApp';

const day = (name) => within(screen.getByRole('button', { name }));

test('a screen reader gets each day’s share and tick in words', async () => {
  async function prepare(diary) {
    for (const [date, answers] of [
      ['07', [AUTOMATIC]],
      ['08', [{}, AUTOMATIC]],
      ['09', [{}, {}, {}, AUTOMATIC]],
    ]) {
      for (const one of answers) await logMeal(diary, { ...one, at: `2026-03-${date}T10:00:00Z` });
    }
    await logDrink(diary, 2000);
  }
  await renderApp({ prepare });
  await openTab('Calendar');
  expect(day('March 6, no meals').getByTestId('dot-grey')).toBeOnTheScreen();
  expect(day('March 7, 0% mindful').getByTestId('dot-red')).toBeOnTheScreen();
  expect(day('March 8, 50% mindful').getByTestId('dot-amber')).toBeOnTheScreen();
  expect(day('March 9, 75% mindful, water goal met').getByTestId('dot-green')).toBeOnTheScreen();
});

test.each([
  [1, /^MonTue/],
  [6, /^SatSun/],
  [7, /^SunMon/],
])('the grid starts on the device’s first weekday, %i', async (firstWeekday, names) => {
  await renderApp({ firstWeekday });
  await openTab('Calendar');
  expect(screen.getByTestId('weekdays', { includeHiddenElements: true })).toHaveTextContent(names);
});

test('Day View of another month has no add buttons, and its drinks can be deleted', async () => {
  async function prepare(diary) {
    diary.setTime('2026-02-28T19:30:00Z');
    await logMeal(diary);
    await logDrink(diary, 2000);
    diary.setTime('2026-03-09T12:00:00Z');
  }
  await renderApp({ prepare });
  await openTab('Calendar');
  await press('Previous month');
  await press('February 28, 100% mindful, water goal met');
  expect(screen.getByLabelText('1 mindful, 0 automatic')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(\+|Log eating)/ })).toBeNull();
  await press('Delete 2,000 ml at 19:30');
  await press('Back');
  expect(screen.getByLabelText('February 28, 100% mindful')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByLabelText('February 28, 100% mindful, water goal met')).toBeOnTheScreen();
  await press('Back to this month');
  expect(screen.getByText('March 2026')).toBeOnTheScreen();
});

test('a month that cannot be read is not shown as days without meals', async () => {
  const { device } = await renderApp();
  device.keyValue.onRead = (key, text) => {
    if (key.endsWith('meals/2026-02')) throw new Error('I/O error');
    return text;
  };
  await openTab('Calendar');
  await press('Previous month');
  expect(screen.getByText(/Could not read your meals for February 2026/)).toBeOnTheScreen();
  expect(screen.getByLabelText('February 10')).toBeOnTheScreen();
});
