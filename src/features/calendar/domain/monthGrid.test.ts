import { casesOf } from '@testing/cases';
import { DEFAULT_PREFERENCES } from '@/features/preferences/domain/preferences';
import { dotOf, marksOf, weeksOf } from './monthGrid';

test.each(casesOf('share'))('%s', (_why, { mindful, total }, expected) => {
  const day = '2026-03-09';
  const meals = Array.from({ length: total }, (_, index) => ({
    day,
    trigger: 'hunger',
    isMindful: index < mindful,
  }));
  const { share } = marksOf(day, meals, [], DEFAULT_PREFERENCES);
  expect({ percent: share, dot: dotOf(share) }).toEqual(expected);
});

test.each([1, 6, 7])('with weekday %i first, each day stands once, in its column', (first) => {
  for (let index = 0; index < 48; index += 1) {
    const dateOf = (date) => new Date(Date.UTC(2024, index, date)).toISOString().slice(0, 10);
    const month = dateOf(1).slice(0, 7);
    const days = Array.from({ length: 31 }, (_, date) => dateOf(date + 1));
    const weeks = weeksOf(month, first);

    expect(weeks.flat().filter(Boolean)).toEqual(days.filter((day) => day.startsWith(month)));
    expect(weeks.filter((week) => week.length !== 7 || !week.some(Boolean))).toEqual([]);
    const misplaced = weeks.flatMap((week) =>
      week.filter((day, column) => day && new Date(day).getUTCDay() !== (first + column) % 7),
    );
    expect(misplaced).toEqual([]);
  }
});
