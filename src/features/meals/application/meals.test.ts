import { busyExport, importInto } from '@testing/busyDiary';
import { casesOf } from '@testing/cases';
import { allEntries, AUTOMATIC, logMeal, MINDFUL } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import { setFasting } from '@/features/preferences/application/preferences';
import { refOf } from '@/shared/entries/ref';
import { beginForm, keepDraft, resumeForm } from '@/shared/forms/drafts';
import { checkInForm, mealStore, saveMeal } from './meals';

const storedMeals = (diary) => allEntries(mealStore(diary));
const relaunch = (diary, options = {}) =>
  createMemoryDiary({ disk: diary.keyValue.disk, ...options });

async function dayAndTimeIn(zone, diary) {
  const later = relaunch(diary, { zone });
  const [{ day, eatenAt, utcOffsetMin }] = await storedMeals(later);
  return { day, shownTime: later.clock.formats().loggedTime(eatenAt, utcOffsetMin) };
}

describe('a meal’s day and time', () => {
  test.each(casesOf('day'))('%s', async (_why, input, expected) => {
    const diary = createMemoryDiary({ now: input.eatenAt, zone: input.zoneAtLogging });
    await logMeal(diary);
    expect(await dayAndTimeIn(input.viewedInZone, diary)).toEqual(expected);
  });

  test('27 May 08:00 in Auckland stays so in Johannesburg, also after an edit there', async () => {
    const asLogged = { day: '2026-05-27', shownTime: '08:00' };
    const diary = createMemoryDiary({ now: '2026-05-27T08:00+12:00', zone: 'Pacific/Auckland' });
    const meal = await logMeal(diary);
    expect(await dayAndTimeIn('Africa/Johannesburg', diary)).toEqual(asLogged);
    diary.setZone('Africa/Johannesburg');
    await logMeal(diary, AUTOMATIC, meal);
    expect(await dayAndTimeIn('Africa/Johannesburg', diary)).toEqual(asLogged);
  });

  test('a save asks for the zone, since Android does not announce a new one', async () => {
    const diary = createMemoryDiary({ now: '2026-03-09T20:00Z' });
    diary.setZone('Asia/Tokyo');
    expect(await logMeal(diary)).toMatchObject({ day: '2026-03-10', utcOffsetMin: 540 });
  });
});

describe('the window, 16/8 from 12:00', () => {
  const at = (time) => `2026-03-09T${time}Z`;
  const windowOf = ({ inWindow, closingWindow }) => [inWindow, closingWindow];
  async function fastingDiary() {
    const diary = createMemoryDiary({ now: at('22:00') });
    await setFasting(diary, { fastingEnabled: true });
    return diary;
  }

  test.each([
    ['11:59', false, null],
    ['18:59', true, null],
    ['19:30', true, true],
    ['20:00', false, null],
  ])('at %s a yes is kept only if the question is shown', async (time, ...expected) => {
    const meal = await logMeal(await fastingDiary(), { at: at(time), closingWindow: true });
    expect(windowOf(meal)).toEqual(expected);
  });

  test('with fasting off, a meal is neither inside nor outside', async () => {
    const meal = await logMeal(createMemoryDiary({ now: at('19:30') }), { closingWindow: true });
    expect(windowOf(meal)).toEqual([null, null]);
  });

  test('a new schedule reaches a past meal only when its time is changed', async () => {
    const diary = await fastingDiary();
    const meal = await logMeal(diary, { at: at('19:30'), closingWindow: true });
    await setFasting(diary, { windowStart: '06:00' });
    expect(await storedMeals(diary)).toEqual([meal]);
    const edit = async (changes) => windowOf(await logMeal(diary, changes, meal));
    expect(await edit({ closingWindow: false })).toEqual([true, false]);
    expect(await edit({ closingWindow: true, at: at('19:31') })).toEqual([false, null]);
  });

  test('settings that cannot be read do not stop a meal', async () => {
    const diary = relaunch(await fastingDiary());
    diary.keyValue.onRead = (key, text) =>
      key.endsWith('preferences') ? Promise.reject(new Error('I/O error')) : text;
    await logMeal(diary);
    expect((await storedMeals(diary)).map(windowOf)).toEqual([[null, null]]);
  });
});

test('an edit recomputes the labels, and is the later version even on a clock set back', async () => {
  const diary = createMemoryDiary();
  const meal = await logMeal(diary, { whatText: ' Soup ' });
  expect(meal.whatText).toBe('Soup');
  diary.setTime('2026-03-01T12:00Z');
  const edited = await logMeal(diary, { ...AUTOMATIC, whatText: '  ' }, meal);
  expect(await storedMeals(diary)).toEqual([edited]);
  expect(edited).toMatchObject({
    id: meal.id,
    createdAt: meal.createdAt,
    whatText: null,
    isMindful: false,
    isOvereating: true,
    isNoHunger: true,
  });
  expect(edited.updatedAt > meal.updatedAt).toBe(true);
});

test('a save reads and writes as many bytes on ten years as on one month', async () => {
  const month = busyExport({ days: 31, lastDay: '2026-03-31' });
  const earlier = busyExport({ days: 3621, lastDay: '2026-02-28', seed: 2 });
  async function trafficOfSave(...files) {
    const filled = createMemoryDiary();
    for (const file of files) await importInto(filled, file);
    const diary = relaunch(filled, { now: '2026-03-31T22:00Z' });
    const traffic = { read: 0, written: 0 };
    diary.keyValue.onRead = (_key, text) => ((traffic.read += text?.length ?? 0), text);
    diary.keyValue.onWrite = (_key, text) => (traffic.written += Buffer.byteLength(text ?? ''));
    await logMeal(diary);
    return { traffic, months: (await mealStore(diary).months()).length };
  }
  const short = await trafficOfSave(month);
  expect(short.traffic.written).toBeGreaterThan(0);
  expect(await trafficOfSave(earlier, month)).toEqual({ traffic: short.traffic, months: 120 });
});

describe('a draft', () => {
  async function draftOf(diary, original = null) {
    const session = beginForm(diary, checkInForm, original);
    const values = { ...session.values, ...MINDFUL, whatText: 'Toast' };
    await keepDraft(checkInForm.drafts(diary), () => ({
      id: session.draftId,
      openedAt: session.openedAt,
      entry: { id: session.entryId, month: '2026-03' },
      basedOn: original?.updatedAt ?? null,
      values,
    }));
    return { ...session, values };
  }
  const resume = (diary, { draftId }) =>
    resumeForm(relaunch(diary, { now: '2026-05-01T09:00Z' }), checkInForm, { draftId });

  test('reopens as it was, until its meal is saved', async () => {
    const diary = createMemoryDiary();
    const session = await draftOf(diary);
    await draftOf(diary);
    expect(await resume(diary, session)).toEqual(session);
    await saveMeal(diary, session, session.values);
    expect(await resume(diary, session)).toBeNull();
  });

  test('of an edit does not bring back a deleted meal', async () => {
    const diary = createMemoryDiary();
    const meal = await logMeal(diary);
    const session = await draftOf(diary, meal);
    expect(await resume(diary, session)).toEqual(session);
    await mealStore(diary).remove(refOf(meal));
    expect(await resume(diary, session)).toBeNull();
  });

  test('of a new meal can be finished in a damaged month', async () => {
    const diary = createMemoryDiary();
    const session = await draftOf(diary);
    diary.keyValue.disk.set('user/diarist/meals/2026-03', '{');
    expect(await resume(diary, session)).toEqual(session);
  });
});
