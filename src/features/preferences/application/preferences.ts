import type { Diary } from '@/shared/diary/diary';
import { useDiary } from '@/shared/diary/hooks';
import { defineCell } from '@/shared/storage/cell';
import { useCell } from '@/shared/storage/hooks';
import { placeInZone } from '@/shared/time/zone';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  withGoal,
  type FastingChoice,
  type Preferences,
  type WaterGoal,
} from '../domain/preferences';

export const preferencesCell = defineCell({
  name: 'preferences',
  holds: 'settings',
  schema: preferencesSchema,
  initial: DEFAULT_PREFERENCES,
});

/** Loaded before the first screen. If that failed, the defaults stand in and a notice says so. */
export const usePreferences = (): Preferences =>
  useCell(preferencesCell(useDiary())).value ?? DEFAULT_PREFERENCES;

export const setFasting = (diary: Diary, choice: Partial<FastingChoice>): Promise<unknown> =>
  preferencesCell(diary).update((current) => ({ ...current, ...choice }));

export function setWaterGoal(diary: Diary, goal: WaterGoal): Promise<unknown> {
  const { day } = placeInZone(diary.clock.freshZone(), diary.clock.now());
  return preferencesCell(diary).update((current) => withGoal(current, day, goal));
}
