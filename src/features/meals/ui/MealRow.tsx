import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormats } from '@/shared/diary/hooks';
import { refOf } from '@/shared/entries/ref';
import { Row } from '@/shared/ui/Row';
import type { Meal } from '../domain/meal';
import { hungerName, KIND_NAMES, SATISFACTION_NAMES, TRIGGER_NAMES } from '../domain/wording';
import { TRIGGER_LOOKS } from './options';

export const MealRow = memo(function MealRow({ meal }: { meal: Meal }) {
  const navigation = useNavigation();
  const time = useFormats().loggedTime(meal.eatenAt, meal.utcOffsetMin);
  const hunger = hungerName(meal.hungerBefore);
  const satisfaction = SATISFACTION_NAMES[meal.satisfaction];
  const reason = TRIGGER_NAMES[meal.trigger];
  const extras = [meal.inWindow === false && 'Outside window', meal.whatText].filter(Boolean);
  return (
    <Row
      {...TRIGGER_LOOKS[meal.trigger]}
      title={`${time} · ${reason}`}
      caption={[`${hunger} → ${satisfaction}`, ...extras].join('\n')}
      spoken={[
        `${KIND_NAMES[meal.kind]} at ${time}`,
        reason,
        `Hunger ${hunger}, then ${satisfaction.toLowerCase()}`,
        ...extras,
      ].join('. ')}
      onPress={() => navigation.navigate('MealDetail', refOf(meal))}
    />
  );
});
