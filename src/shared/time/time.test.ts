import { lastDayOf, monthsBetween, shiftDay, shiftMonth } from './day';
import { createFormats } from './formats';
import { toIso } from './units';
import { instantAt, zoneNamed } from './zone';

describe('days', () => {
  test.each([
    ['2026-03-29', 1, '2026-03-30'],
    ['2026-01-01', -1, '2025-12-31'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2026-11-02', -83, '2026-08-11'],
  ])('%s shifted by %i is %s', (day, days, shifted) => expect(shiftDay(day, days)).toBe(shifted));

  test('months run across a year’s end and know leap years', () => {
    expect(monthsBetween('2025-11-30', '2026-01-01')).toEqual(['2025-11', '2025-12', '2026-01']);
    expect(shiftMonth('2026-01', -1)).toBe('2025-12');
    expect(['2026-02', '2028-02'].map(lastDayOf)).toEqual(['2026-02-28', '2028-02-29']);
  });
});

describe('zones', () => {
  test.each([
    ['a skipped time moves forward', 'Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T01:30'],
    ['a repeated time is its first', 'Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30'],
    ['a skipped midnight', 'America/Santiago', '2025-09-07', '00:00', '2025-09-07T04:00'],
    ['14 hours east', 'Pacific/Kiritimati', '2026-01-01', '00:00', '2025-12-31T10:00'],
    ['11 hours west', 'Pacific/Pago_Pago', '2025-12-31', '23:59', '2026-01-01T10:59'],
  ])('%s', (_why, zone, day, time, utc) => {
    expect(toIso(instantAt(zoneNamed(zone), { day, time }))).toBe(`${utc}:00.000Z`);
  });

  test('offsets are right on a phone that insists on the 12-hour clock', () => {
    const { DateTimeFormat } = Intl;
    const forced = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h12' }),
      );
    const zone = zoneNamed('Asia/Seoul');
    forced.mockRestore();
    const hours = Array.from({ length: 24 }, (_, hour) => Date.UTC(2026, 0, 1, hour));
    expect(new Set(hours.map(zone.offsetAt))).toEqual(new Set([540]));
  });
});

describe('formats', () => {
  const american = createFormats({ locale: 'en-US', uses24Hours: false, firstWeekday: 7 });
  const german = createFormats({ locale: 'de-DE', uses24Hours: true, firstWeekday: 1 });

  test('follow the device’s clock style, first weekday and numbers', () => {
    const times = ['19:30', '00:05', '12:00'];
    expect(times.map(american.time)).toEqual(['7:30 PM', '12:05 AM', '12:00 PM']);
    expect(times.map(german.time)).toEqual(times);
    expect(american.weekdays).toEqual([7, 1, 2, 3, 4, 5, 6]);
    expect(german.weekdays.map((day) => german.weekday(day, 'weekday'))[0]).toBe('Montag');
    expect([american.number(2000), german.number(2000)]).toEqual(['2,000', '2.000']);
  });

  test('name a day from where today stands', () => {
    const days = ['2026-01-03', '2026-01-02', '2026-01-01', '2025-12-31'];
    expect(days.map((day) => american.relativeDay(day, '2026-01-03'))).toEqual([
      'Today',
      'Yesterday',
      'Jan 1',
      'Dec 31, 2025',
    ]);
  });

  test('round time left up to the minute', () => {
    expect([0, 1, 3_599_001, 37_800_000].map(american.duration)).toEqual([
      '0 min',
      '1 min',
      '1 h',
      '10 h 30 min',
    ]);
  });
});
