import { casesOf } from '@testing/cases';
import { toIso } from '@/shared/time/units';
import { zoneNamed } from '@/shared/time/zone';
import { checkTime } from './checkIn';
import { daysOnOffer, onDay } from './mealTime';

const at = Date.parse;
const BERLIN = zoneNamed('Europe/Berlin');

describe('the limits of a time', () => {
  test.each(casesOf('time'))('%s', (_why, { now, eatenAt }, { valid }) => {
    const opening = { openedAt: at(now), original: null };
    expect(checkTime(at(eatenAt), opening, at(now)) === null).toBe(valid);
  });

  test('the early one counts from opening the form, and the late one from Save', () => {
    const opening = { openedAt: at('2026-03-09T22:00Z'), original: null };
    const problemWith = (time) => checkTime(at(time), opening, at('2026-03-09T22:30Z'));
    expect(problemWith('2026-03-02T21:59Z')).toBe('tooEarly');
    expect(problemWith('2026-03-02T22:00Z')).toBeNull();
    expect(problemWith('2026-03-09T22:35Z')).toBeNull();
    expect(problemWith('2026-03-09T22:36Z')).toBe('future');
  });

  test.each(['2026-06-01T12:00Z', '2026-01-01T12:00Z'])(
    'a time that was left alone is not checked again on %s',
    (now) => {
      const eatenAt = '2026-03-09T22:00:00.000Z';
      const draft = { openedAt: at(eatenAt), original: null };
      const edit = { openedAt: at(now), original: { eatenAt } };
      expect(checkTime(at(eatenAt), draft, at(now))).toBeNull();
      expect(checkTime(at(eatenAt), edit, at(now))).toBeNull();
      expect(checkTime(at(eatenAt) + 60_000, edit, at(now))).not.toBeNull();
    },
  );
});

describe('choosing a day', () => {
  test('keeps the wall clock across a clock change', () => {
    expect(toIso(onDay(BERLIN, at('2026-03-30T21:15+02:00'), '2026-03-27'))).toBe(
      '2026-03-27T20:15:00.000Z',
    );
  });

  test('allows this time of day a week ago, whatever the seconds', () => {
    const openedAt = at('2026-06-10T12:00:41.500+02:00');
    const weekAgo = onDay(BERLIN, openedAt, '2026-06-03');
    expect(checkTime(weekAgo, { openedAt, original: null }, openedAt)).toBeNull();
  });

  test('offers today and the seven days before it', () => {
    const days = daysOnOffer(BERLIN, at('2026-06-03T00:40+02:00'), '2026-06-03');
    expect(days).toHaveLength(8);
    expect([days[0], days.at(-1)]).toEqual(['2026-06-03', '2026-05-27']);
  });

  test('offers a ninth day when a short day lies within the 168 hours', () => {
    expect(daysOnOffer(BERLIN, at('2026-03-31T00:40+02:00'), '2026-03-31').at(-1)).toBe(
      '2026-03-23',
    );
  });

  test('offers an old draft its own week, as well as today and yesterday', () => {
    const days = daysOnOffer(BERLIN, at('2026-06-10T12:00+02:00'), '2026-08-01');
    expect(days.slice(0, 3)).toEqual(['2026-08-01', '2026-07-31', '2026-06-10']);
    expect(days.at(-1)).toBe('2026-06-03');
  });
});
