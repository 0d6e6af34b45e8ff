import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a reader counts them: an emoji is one, however it is composed. */
export const countCharacters = (text: string): number => countGraphemes(text);

export function clipCharacters(text: string, max: number): string {
  if (text.length <= max) return text;
  let end = 0;
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count === max) break;
    end += character.length;
    count += 1;
  }
  return text.slice(0, end);
}

export const fitsLength = (text: string, max: number): boolean =>
  clipCharacters(text, max).length === text.length;

/** Cuts what an edit added, so that typing or pasting into the middle never pushes the end out. */
export function clipEdit(before: string, after: string, max: number): string {
  if (fitsLength(after, max)) return after;
  const old = [...splitGraphemes(before)];
  const edited = [...splitGraphemes(after)];
  let head = 0;
  while (head < old.length && old[head] === edited[head]) head += 1;
  let tail = 0;
  while (head + tail < old.length && old.at(-1 - tail) === edited.at(-1 - tail)) tail += 1;
  return [...edited.slice(0, max - tail), ...old.slice(old.length - tail)].join('');
}
