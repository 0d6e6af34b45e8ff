import type { Units } from '@/features/preferences/domain/preferences';
import type { Formats } from '@/shared/time/formats';
import { fromMl } from '../domain/water';

/** "250 ml", "8.5 oz". */
export const amountName = (ml: number, units: Units, formats: Formats): string =>
  `${formats.number(fromMl(ml, units))} ${units}`;
