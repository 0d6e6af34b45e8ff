import type { Option } from '@/shared/ui/Choices';
import type { Fill, IconName } from '@/shared/ui/Icon';
import {
  SATISFACTIONS,
  TRIGGERS,
  type Meal,
  type Satisfaction,
  type Trigger,
} from '../domain/meal';
import { KIND_NAMES, SATISFACTION_NAMES, TRIGGER_NAMES } from '../domain/wording';

export const TRIGGER_LOOKS: Record<Trigger, { icon: IconName; fill: Fill }> = {
  hunger: { icon: 'restaurant-outline', fill: 'tint' },
  stress: { icon: 'thunderstorm-outline', fill: 'lilac' },
  boredom: { icon: 'tv-outline', fill: 'butter' },
  habit: { icon: 'repeat-outline', fill: 'peach' },
  mealtime: { icon: 'time-outline', fill: 'water' },
  other: { icon: 'ellipsis-horizontal', fill: 'inset' },
};

// How full, with no face that could approve or frown.
export const SATISFACTION_ICONS: Record<Satisfaction, IconName> = {
  still_hungry: 'ellipse-outline',
  satisfied: 'contrast-outline',
  overfull: 'ellipse',
};

export const TRIGGER_OPTIONS: Option<Trigger>[] = TRIGGERS.map((value) => ({
  value,
  label: TRIGGER_NAMES[value],
  icon: TRIGGER_LOOKS[value].icon,
}));

export const SATISFACTION_OPTIONS: Option<Satisfaction>[] = SATISFACTIONS.map((value) => ({
  value,
  label: SATISFACTION_NAMES[value],
  icon: SATISFACTION_ICONS[value],
}));

export const KIND_OPTIONS: Option<Meal['kind']>[] = [
  { value: 'meal', label: KIND_NAMES.meal },
  { value: 'snack', label: KIND_NAMES.snack },
];
