import type { Units } from '@/features/preferences/domain/preferences';
import { fromMl, toMl } from './water';

export type ParsedAmount = { ml: number } | { problem: string };

const MAX_TYPED_LENGTH = 24;
const THOUSANDS = /^[1-9]\d{0,2}([.,' ]\d{3})+$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const WITH_UNIT = /^\+?\s*(.*?)\s*(ml|l|(?:fl\.? ?)?oz)?$/;

/** Full-width, Arabic, Persian, Devanagari and Bengali digits come from those keyboards. */
const inAscii = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f\u09e6-\u09ef]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(/[\u066b\u066c]/g, ',')
    .replace('\u2019', "'");

/** Reads an amount as people type it. `write` formats the numbers in a message. */
export function parseAmount(
  typed: string,
  units: Units,
  rangeMl: { min: number; max: number },
  write: (value: number) => string,
): ParsedAmount {
  const lowest = Math.ceil(fromMl(rangeMl.min, units) * 10) / 10;
  const highest = Math.floor(fromMl(rangeMl.max, units) * 10) / 10;
  const outOfRange = {
    problem: `Enter an amount from ${write(lowest)} to ${write(highest)} ${units}.`,
  };
  if (typed.trim().length > MAX_TYPED_LENGTH) return outOfRange;

  const [, digits = '', unit = units] = WITH_UNIT.exec(inAscii(typed).trim().toLowerCase()) ?? [];
  const grouped = THOUSANDS.test(digits);
  if (!grouped && !DECIMAL.test(digits)) return outOfRange;
  const decimal = Number(digits.replace(',', '.'));

  let ml: number;
  if (unit === 'l') {
    ml = toMl(decimal * 1000, 'ml');
  } else if (unit !== 'ml') {
    if (grouped)
      return { problem: `“${digits}” can be read in two ways. Use at most two decimals.` };
    ml = toMl(decimal, 'oz');
  } else if (grouped) {
    ml = Number(digits.replace(/\D/g, ''));
  } else if (decimal > 0 && decimal < 10 && /[.,]\d/.test(digits)) {
    return { problem: `That looks like litres. In millilitres it is ${write(decimal * 1000)}.` };
  } else {
    ml = toMl(decimal, 'ml');
  }
  return ml >= rangeMl.min && ml <= rangeMl.max ? { ml } : outOfRange;
}
