import { screen } from '@testing-library/react-native';
import { AUTOMATIC, logMeal, writeNote } from '@testing/entries';
import { choose, openTab, press, renderApp } from '@testing/renderApp';
import { setFasting } from '@/features/preferences/application/preferences';

const FEW_MEALS = 'Log a few meals to see patterns.';
const shows = (...labels) =>
  expect(labels.filter((label) => !screen.queryByLabelText(label))).toEqual([]);

test('each range counts its own days, on every card', async () => {
  async function prepare(diary) {
    await setFasting(diary, { fastingEnabled: true });
    for (const day of ['2025-12-15', '2025-12-16', '2026-02-09', '2026-02-10', '2026-03-02']) {
      await logMeal(diary, { at: `${day}T13:00:00Z` });
      await writeNote(diary, { at: `${day}T13:00:00Z`, emotions: ['anxiety', 'joy'] });
    }
    await logMeal(diary, { ...AUTOMATIC, at: '2026-03-03T19:30:00Z', closingWindow: true });
    await logMeal(diary, { trigger: 'stress', hungerBefore: 3 });
  }
  await renderApp({ prepare });
  await openTab('Insights');
  shows('Mindful: 0', 'Automatic: 2', 'Overfull: 1', 'Without hunger: 2', 'Boredom: 1');
  shows('From hunger: 0', 'To close the window: 1', 'Other reasons: 1');
  expect(screen.getByText(FEW_MEALS)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Mindful share\.|Anxiety)/)).toBeNull();

  await choose('4 weeks');
  shows('Mindful: 2', 'Physical hunger: 2', 'Anxiety: 2', 'Joy: 2', 'From hunger: 2');
  shows(
    'Mindful share. Feb 10 to Feb 16: 100%. Feb 17 to Feb 23: no meals. Feb 24 to Mar 2: 100%. Mar 3 to Mar 9: 0%',
  );
  expect(screen.queryByText(FEW_MEALS)).toBeNull();

  await choose('12 weeks');
  shows('Mindful: 4', 'Automatic: 2', 'Anxiety: 4');
  expect(screen.getByText('67% of 6 meals mindful')).toBeOnTheScreen();
});

test('Today, Calendar and Insights agree straight after a save, an edit and a deletion', async () => {
  async function expectEverywhere(mindful, automatic, onCalendar) {
    await openTab('Calendar');
    shows(`March 9, ${onCalendar}`);
    await openTab('Insights');
    shows(`Mindful: ${mindful}`, `Automatic: ${automatic}`);
    await openTab('Today');
    shows(`${mindful} mindful, ${automatic} automatic`);
  }
  await renderApp();
  await expectEverywhere(0, 0, 'no meals');

  await press('Log eating');
  for (const answer of ['Hunger 7, hungry', 'Satisfied', 'Physical hunger']) await choose(answer);
  await press('Save');
  await expectEverywhere(1, 0, '100% mindful');

  await press(/^Meal at 12:00/);
  await press('Edit');
  await choose('Overfull');
  await press('Save');
  await press('Back');
  await expectEverywhere(0, 1, '0% mindful');

  await press(/^Meal at 12:00/);
  await press('Delete');
  await press('Delete meal');
  await expectEverywhere(0, 0, 'no meals');
});

test('entries that cannot be read are not shown as none', async () => {
  async function prepare(diary) {
    await logMeal(diary, { at: '2026-02-20T12:00:00Z' });
    diary.keyValue.onRead = (key, text) => {
      if (key.endsWith('/2026-02')) throw new Error('I/O error');
      return text;
    };
  }
  const { device } = await renderApp({ prepare });
  await openTab('Insights');
  await choose('4 weeks');
  expect(screen.getByText(/Could not read your meals for February 2026/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mindful: 0')).toBeNull();
  expect(screen.queryByText(/^No (meals|notes).* in this range/)).toBeNull();
  device.keyValue.onRead = (_key, text) => text;
  await press('Retry');
  shows('Mindful: 1');
});
