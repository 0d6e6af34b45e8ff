import { act, screen } from '@testing-library/react-native';
import { allEntries, logMeal, writeNote } from '@testing/entries';
import { choose, openTab, press, renderApp, settle, typeInto } from '@testing/renderApp';
import { FlatList } from 'react-native';
import { shiftMonth } from '@/shared/time/day';
import { noteStore } from '../application/noteStore';

const BODY = 'What was going on?';
const storedNotes = (app) => allEntries(noteStore(app.workspace().diary));
const listed = () => screen.UNSAFE_getByType(FlatList).props.data.map(({ body }) => body);

test('the toast’s Add note opens a linked note, which its meal then shows', async () => {
  const app = await renderApp();
  await press('Log eating');
  for (const name of ['Hunger 2, barely hungry', 'Overfull', 'Stress']) await choose(name);
  await press('Save');
  await press('Add note');
  expect(screen.getByRole('button', { name: 'Meal: Today, 12:00' })).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();

  await typeInto(BODY, 'A deadline.');
  await press('Exhaustion', 'checkbox');
  await press('Anxiety', 'checkbox');
  await typeInto('Circumstances', 'At my desk');
  await press('Save');
  expect(await storedNotes(app)).toMatchObject([
    { body: 'A deadline.', emotions: ['anxiety', 'exhaustion'], circumstances: 'At my desk' },
  ]);
  await press(/^Meal at 12:00/);
  await press(/A deadline/);
  expect(screen.getByLabelText('Circumstances')).toHaveDisplayValue('At my desk');
});

test('a note can be linked, unlinked, edited in place and deleted', async () => {
  await renderApp({
    prepare: async (diary) => {
      await logMeal(diary, { at: '2026-03-06T08:00Z' });
      await writeNote(diary, { body: 'Earlier', at: '2026-03-09T09:00Z' });
      await writeNote(diary, { body: 'Later', at: '2026-03-09T10:00Z' });
    },
  });
  await openTab('Notes');
  await press(/Earlier/);
  await typeInto(BODY, 'Earlier, edited');
  await press('Link a meal');
  expect(screen.getByText('No meals on these days.')).toBeOnTheScreen();
  await press(/^Previous/);
  await press('Meal: Mar 6, 08:00');
  await press('Save');
  expect(listed()).toEqual(['Later', 'Earlier, edited']);

  await press(/Meal: Mar 6, 08:00/);
  await press('Unlink');
  await press('Save');
  expect(screen.queryByText(/^Meal: /)).toBeNull();

  await press(/Later/);
  await typeInto(BODY, 'Later, half edited');
  await press('Delete');
  await press('Delete note');
  expect(listed()).toEqual(['Earlier, edited']);
  expect(screen.queryByText(/Unfinished|Discard/)).toBeNull();
});

test('a note begun at 23:59 outlives midnight, a failed save and a killed app', async () => {
  const first = await renderApp({ now: '2026-03-31T23:59Z' });
  await openTab('Notes');
  expect(screen.getByText('Write what was going on around an episode.')).toBeOnTheScreen();
  await press('New note');
  await typeInto(BODY, 'Before midnight,');
  await first.jumpTo('2026-04-01T00:01Z');
  await typeInto(BODY, `${screen.getByLabelText(BODY).props.value} and after.`);
  first.device.keyValue.onWrite = () => {
    throw new Error('I/O error');
  };
  await press('Save');
  expect(screen.getByText(/^Not saved\./)).toBeOnTheScreen();
  first.unmount();

  await renderApp({ disk: first.disk, now: '2026-04-01T00:01Z' });
  await openTab('Notes');
  expect(screen.getByText('Unfinished note: Yesterday, 23:59')).toBeOnTheScreen();
  await press('Finish');
  await press('Save');
  await settle();
  expect(listed()).toEqual(['Before midnight, and after.']);
  expect(screen.getByText('Yesterday, 23:59')).toBeOnTheScreen();
});

test('the list reads older months only as far as it is scrolled', async () => {
  const months = Array.from({ length: 24 }, (_, back) => shiftMonth('2026-02', -back));
  const app = await renderApp({
    prepare: (diary) =>
      Promise.all(months.map((body) => writeNote(diary, { body, at: `${body}-15T12:00Z` }))),
  });
  const read = new Set();
  app.device.keyValue.onRead = (key, text) => (key.includes('/notes/') && read.add(key), text);
  const readOn = async () => {
    for (let step = 0; step < 12; step += 1) await settle();
  };
  await openTab('Notes');
  await readOn();
  expect(listed()).toEqual(months.slice(0, 10));
  expect(read.size).toBe(11);

  act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached());
  await readOn();
  expect(listed()).toEqual(months.slice(0, 20));
});

test('a meal that only could not be read is still shown as a link', async () => {
  const app = await renderApp({
    prepare: async (diary) =>
      writeNote(diary, { meal: await logMeal(diary, { at: '2026-01-10T12:00Z' }) }),
  });
  app.unmount();
  const { device } = await renderApp({ disk: app.disk });
  device.keyValue.onRead = (key, text) =>
    key.endsWith('/meals/2026-01') ? Promise.reject(new Error('I/O error')) : text;
  await openTab('Notes');
  await settle();
  expect(screen.getByText('A meal that could not be read')).toBeOnTheScreen();
  device.keyValue.onRead = (_key, text) => text;
  await press('Retry');
  expect(screen.getByText('Meal: Jan 10, 12:00')).toBeOnTheScreen();
});
