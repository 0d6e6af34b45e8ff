import { createFormats } from './formats';

test('a device set to Arabic gets the same digits as the rest of the screen', () => {
  const formats = createFormats({ locale: 'ar-EG', uses24Hours: true, firstWeekday: 6 });
  expect(formats.number(250)).toBe('250');
  expect(formats.month('2026-03')).toContain('2026');
});
