import type { Diary } from '@/shared/diary/diary';
import { defineMonthStore } from '@/shared/storage/monthStore';
import { toIso } from '@/shared/time/units';
import { placeInZone } from '@/shared/time/zone';
import { drinkSchema, type Drink } from '../domain/water';

export const drinkStore = defineMonthStore('drinks', drinkSchema);

/** Made at the tap, so that writing it again after a failure is still one drink. */
export function newDrink(diary: Diary, amountMl: number): Drink {
  const now = diary.clock.now();
  return {
    id: diary.newId(),
    userId: diary.userId,
    ...placeInZone(diary.clock.freshZone(), now),
    loggedAt: toIso(now),
    amountMl,
  };
}
