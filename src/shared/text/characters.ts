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
