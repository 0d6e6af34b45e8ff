import { act, fireEvent, screen } from '@testing-library/react-native';
import { allEntries, logMeal } from '@testing/entries';
import { choose, pickTime, press, renderApp, settle, typeInto } from '@testing/renderApp';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { setFasting } from '@/features/preferences/application/preferences';
import { mealStore } from '../application/meals';

const CLOSING = 'Eating to close the window?';
const storedMeals = (app) => allEntries(mealStore(app.workspace().diary));
const fasting = (diary) => setFasting(diary, { fastingEnabled: true });
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const counts = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
const chosen = () =>
  screen.queryAllByRole('radio', { checked: true }).map(({ props }) => props.accessibilityLabel);

async function answerAll() {
  for (const name of ['Hunger 7, hungry', 'Satisfied', 'Physical hunger']) await choose(name);
}

async function begin(options = {}) {
  const app = await renderApp(options);
  await press('Log eating');
  await answerAll();
  return app;
}

beforeEach(() => jest.clearAllMocks());

describe('Save', () => {
  test('gives the haptic and the toast only after the write, and once for a double tap', async () => {
    const app = await begin();
    expect(selectionAsync).toHaveBeenCalledTimes(3);
    lacks(/mindful because|^Mindful$/);
    const { keyValue } = app.device;
    const { set } = keyValue;
    const waiting = [];
    keyValue.set = (key, text) =>
      key.includes('/meals/')
        ? new Promise((done) => waiting.push(() => done(set(key, text))))
        : set(key, text);

    const save = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(save);
    fireEvent.press(save);
    await settle(1000);
    lacks('Saved');
    expect(notificationAsync).not.toHaveBeenCalled();

    await act(async () => waiting[0]());
    await settle();
    shows('Saved');
    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(waiting).toHaveLength(1);
    counts('1 mindful, 0 automatic');
    shows('7, hungry → Satisfied');
    lacks(/Unfinished/);
  });

  test('names a missing answer, moves focus there and keeps the rest', async () => {
    const app = await renderApp();
    await press('Log eating');
    expect(chosen()).toEqual(['Meal']);
    await choose('Hunger 0, not hungry');
    await choose('Physical hunger');
    shows(/higher means hungrier/);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose how you felt at the end.');
    const [target, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([target.props.accessibilityLabel, event]).toEqual(['Still hungry', 'focus']);

    await choose('Overfull');
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Save');
    expect(await storedMeals(app)).toMatchObject([{ hungerBefore: 0, trigger: 'hunger' }]);
  });

  test('in a full store keeps the form, and Retry saves it', async () => {
    const app = await begin();
    const { keyValue } = app.device;
    keyValue.capacity = keyValue.used();
    await press('Save');
    shows(/^Not saved\. This device has no storage space left/);
    expect(notificationAsync).not.toHaveBeenCalled();
    expect(chosen()).toEqual(['Hunger 7, hungry', 'Satisfied', 'Physical hunger', 'Meal']);
    keyValue.capacity = Infinity;
    await press('Retry');
    counts('1 mindful, 0 automatic');
  });
});

describe('the time', () => {
  test('Berlin, 30 March: 27 March 21:15 shows as that and is stored as 20:15 UTC', async () => {
    const app = await begin({ now: '2026-03-30T10:00+02:00', zone: 'Europe/Berlin' });
    await press(/Change day or time/);
    await choose('Mar 27');
    await pickTime('Time', '21:15');
    shows('Mar 27, 21:15');
    await press('Save');
    shows('Saved to Mar 27');
    expect(await storedMeals(app)).toMatchObject([
      { eatenAt: '2026-03-27T20:15:00.000Z', day: '2026-03-27', utcOffsetMin: 60 },
    ]);
  });

  test('16/8 from 12:00, at 22:00: the question and the limits follow the chosen time', async () => {
    const app = await begin({ now: '2026-03-09T22:00Z', prepare: fasting });
    shows('Outside window');
    await press(/Change day or time/);
    await pickTime('Time', '19:30');
    shows(CLOSING);
    await pickTime('Time', '18:59');
    lacks(CLOSING);
    lacks('Outside window');

    expect(screen.queryByRole('radio', { name: 'Mar 1' })).toBeNull();
    await choose('Mar 2');
    await press('Save');
    shows('A meal can be logged up to 7 days back. The earliest time is Mar 2, 22:00.');
    await choose('Today');
    await pickTime('Time', '22:06');
    await press('Save');
    shows(/at most 5 minutes ahead/);
    expect(await storedMeals(app)).toEqual([]);
  });

  test('at 00:40, 23:30 is not corrected silently but offered for yesterday', async () => {
    const app = await begin({ now: '2026-04-01T00:40Z' });
    await press(/Change day or time/);
    await pickTime('Time', '23:30');
    shows('Today, 23:30');
    await press('Yesterday 23:30');
    await press('Save');
    shows('Saved to Yesterday');
    expect(await storedMeals(app)).toMatchObject([{ eatenAt: '2026-03-31T23:30:00.000Z' }]);
  });

  test('picking the old time again leaves a meal as it was logged', async () => {
    const app = await renderApp({ now: '2026-03-09T12:00:41Z', prepare: logMeal });
    await act(() => fasting(app.workspace().diary));
    await press(/^Meal at 12:00/);
    await press('Edit');
    await press(/Change day or time/);
    await pickTime('Time', '11:00');
    await pickTime('Time', '12:00');
    await press('Save');
    expect(await storedMeals(app)).toMatchObject([
      { eatenAt: '2026-03-09T12:00:41.000Z', inWindow: null },
    ]);
  });
});

describe('an unfinished check-in', () => {
  test('outlives a killed app, beside a blank one, and keeps its time for weeks', async () => {
    const first = await begin({ now: '2026-03-09T08:15Z' });
    await typeInto('What I ate', 'Toast');
    first.unmount();
    const app = await renderApp({ disk: first.disk, now: '2026-03-11T12:00Z' });
    await press('Log eating');
    expect(chosen()).toEqual(['Meal']);
    await press('Close');

    shows('Unfinished check-in: Mar 9, 08:15');
    await press('Finish');
    await app.jumpTo('2026-03-30T12:00Z');
    await press('Save');
    expect(await storedMeals(app)).toMatchObject([
      { eatenAt: '2026-03-09T08:15:00.000Z', hungerBefore: 7, whatText: 'Toast' },
    ]);
  });

  test('stays on offer beneath another check-in, whose own draft is never offered', async () => {
    const first = await begin({ now: '2026-03-09T08:15Z' });
    first.unmount();
    await renderApp({ disk: first.disk, now: '2026-03-09T12:00Z' });
    const offers = () =>
      screen
        .getAllByText(/^Unfinished/, { includeHiddenElements: true })
        .map(({ props }) => props.children);

    await press('Log eating');
    await answerAll();
    expect(offers()).toEqual(['Unfinished check-in: Today, 08:15']);
    await press('Save');
    expect(offers()).toEqual(['Unfinished check-in: Today, 08:15']);
  });

  test('asks before it is closed, and leaves nothing once discarded', async () => {
    const app = await begin();
    await press('Close');
    await press('Keep editing');
    expect(chosen()).toContain('Hunger 7, hungry');
    await press('Close');
    await press('Discard');
    shows('No meals logged yet today.');
    lacks(/Unfinished/);
    expect(await storedMeals(app)).toEqual([]);
  });
});

describe('Meal Detail', () => {
  test('shows every answer and why, follows an edit, and deletes after asking', async () => {
    await renderApp({
      now: '2026-03-09T19:30Z',
      prepare: async (diary) => {
        await fasting(diary);
        await logMeal(diary, { kind: 'snack', whatText: 'Figs', closingWindow: true });
      },
    });
    await press(/^Snack at 19:30/);
    const answers = ['7, hungry', 'Satisfied', 'Physical hunger', 'Yes', 'Figs'];
    [...answers, 'Today, 19:30', 'Mindful', 'Inside window', /mindful because/].forEach(shows);

    await press('Edit');
    await choose('Hunger 2, barely hungry');
    await press('Save');
    ['Automatic', 'Without hunger', 'Yes', /because your hunger was below 4\./].forEach(shows);

    await press('Delete');
    shows('Its notes stay in your diary, without the link.');
    await press('Delete meal');
    shows('No meals logged yet today.');
  });

  test('past seven days, the answers can be edited and the time cannot', async () => {
    const app = await renderApp({
      prepare: (diary) => logMeal(diary, { at: '2026-03-01T09:00Z' }),
    });
    await press('Calendar', 'tab');
    await press(/^March 1,/);
    await press(/^Meal at 09:00/);
    await press('Edit');
    shows('Mar 1, 09:00. The time can be changed for 7 days after a meal.');
    await choose('Stress');
    await press('Save');
    expect(await storedMeals(app)).toMatchObject([
      { eatenAt: '2026-03-01T09:00:00.000Z', trigger: 'stress' },
    ]);
  });
});

describe('Today', () => {
  test('turns over at midnight, and follows a new zone without moving a meal', async () => {
    const app = await renderApp({ now: '2026-03-31T23:59Z', prepare: logMeal });
    counts('1 mindful, 0 automatic');
    app.device.setTime('2026-04-01T00:00Z');
    await settle(60_000);
    await settle();
    ['Wednesday, April 1', 'No meals logged yet today.'].forEach(shows);

    app.device.setZone('America/New_York');
    await app.jumpTo('2026-04-01T00:10Z');
    ['Tuesday, March 31', '23:59 · Physical hunger'].forEach(shows);
  });

  test('counts down a custom window from Fasting Settings, and rewrites no meal', async () => {
    const app = await renderApp({ now: '2026-03-09T23:15Z', prepare: logMeal });
    const before = await storedMeals(app);
    await press('Fasting is off');
    shows(/ask a clinician first/);
    await press('Use a fasting window', 'switch');
    await choose('18/6');
    await choose('Custom');
    await press('Fasting hours: more');
    await pickTime('Window opens', '22:00');
    shows(/^Your window runs from 22:00 to 03:00/);
    await press('Back');
    ['Window open', '3 h 45 min left Window closes at 03:00'].forEach(shows);
    await app.jumpTo('2026-03-10T03:00Z');
    ['Fasting', '19 h left Window opens at 22:00'].forEach(shows);
    expect(await storedMeals(app)).toEqual(before);
  });

  test.each([
    [
      'throws',
      () => {
        throw new Error('I/O error');
      },
    ],
    ['finds an empty string', () => ''],
    ['finds cut-off JSON', (text) => text.slice(0, 400)],
  ])('says so when the read of three meals %s, and Retry brings them back', async (_how, spoil) => {
    const first = await renderApp({
      prepare: (diary) => Promise.all([logMeal(diary), logMeal(diary), logMeal(diary)]),
    });
    first.unmount();
    const disk = new Map(first.disk);
    disk.get = (key) =>
      key.endsWith('/meals/2026-03')
        ? spoil(first.disk.get(key))
        : Map.prototype.get.call(disk, key);
    await renderApp({ disk });
    shows(/^Could not read (all of )?your meals for March 2026/);
    lacks('No meals logged yet today.');
    counts('Meals: not read');

    delete disk.get;
    await press('Retry');
    counts('3 mindful, 0 automatic');
    lacks(/Could not read/);
  });
});
