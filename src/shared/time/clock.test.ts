import { createMemoryDevice } from '@testing/memoryDevice';
import { shiftDay, weekdayOf } from './day';
import { instantAt, placeInZone } from './zone';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('follows the device to a new zone while `Date` stays in the old one', () => {
  // As on Hermes: the local getters keep the zone that the app was started in.
  const device = createMemoryDevice({ now: '2026-05-26T20:00Z', zone: 'Africa/Johannesburg' });
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
  const hours = jest.spyOn(Date.prototype, 'getHours').mockReturnValue(22);
  const { clock } = device;
  expect(clock.today()).toBe('2026-05-26');

  device.setZone('Pacific/Auckland');
  const zone = clock.freshZone();
  expect(clock.today()).toBe('2026-05-27');
  expect(placeInZone(zone, clock.now())).toEqual({ day: '2026-05-27', utcOffsetMin: 720 });
  expect(instantAt(zone, { day: '2026-05-27', time: '08:00' })).toBe(clock.now());
  expect(clock.formats().date(clock.today(), 'full')).toBe('Wednesday, May 27');
  expect([shiftDay(clock.today(), 5), weekdayOf(clock.today())]).toEqual(['2026-06-01', 3]);
  expect(offset).not.toHaveBeenCalled();
  expect(hours).not.toHaveBeenCalled();
});

test('calls back on the minute, so the day turns at midnight', () => {
  jest.useFakeTimers();
  const device = createMemoryDevice({ now: '2026-03-09T23:59:30+05:30', zone: 'Asia/Kolkata' });
  const days = [];
  const stop = device.clock.subscribe(() => days.push(device.clock.today()));
  jest.advanceTimersByTime(29_999);
  expect(days).toEqual([]);
  device.setTime('2026-03-10T00:00+05:30');
  jest.advanceTimersByTime(1);
  expect(days).toEqual(['2026-03-10']);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('notices a new zone on foreground, at the next minute, and when asked', () => {
  jest.useFakeTimers();
  const device = createMemoryDevice();
  const seen = [];
  const stop = device.clock.subscribe(() => seen.push(device.clock.zone().name));
  device.setZone('Asia/Tokyo');
  device.foreground();
  device.setZone('Europe/Lisbon');
  jest.advanceTimersByTime(60_000);
  device.setZone('America/Lima');
  device.clock.freshZone();
  device.clock.freshZone();
  stop();
  device.foreground();
  expect(seen).toEqual(['Asia/Tokyo', 'Europe/Lisbon', 'America/Lima']);
});
