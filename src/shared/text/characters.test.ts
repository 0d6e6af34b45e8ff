import { clipCharacters, clipEdit, countCharacters, fitsLength } from './characters';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([FAMILY, '🇳🇿', '👍🏽', 'e\u0301'])('%s is one character, and is never split', (one) => {
  expect(countCharacters(one)).toBe(1);
  expect(clipCharacters(`ab${one}c`, 3)).toBe(`ab${one}`);
  expect(clipCharacters(`ab${one}c`, 2)).toBe('ab');
  expect([fitsLength(one.repeat(3), 3), fitsLength(one.repeat(4), 3)]).toEqual([true, false]);
});

test.each([
  ['an edit that fits', 'abc', 'abXc', 'abXc'],
  ['a paste into an empty field', '', `abcd${FAMILY}${FAMILY}`, `abcd${FAMILY}`],
  ['a paste at the end', 'abc', 'abcXYZ', 'abcXY'],
  ['a paste into the middle', 'abc', 'aXYZbc', 'aXYbc'],
  ['typing at the start of a full field', 'abcde', 'Xabcde', 'abcde'],
  ['typing a repeat into a full field', 'aabbc', 'aabbbc', 'aabbc'],
  ['a paste over a selection', 'abcde', `aXYZ${FAMILY}de`, 'aXYde'],
])('with a limit of 5: %s', (_why, before, after, kept) => {
  expect(clipEdit(before, after, 5)).toBe(kept);
});
