import { memo } from 'react';
import { mealStore } from '@/features/meals/application/meals';
import { newestMealFirst } from '@/features/meals/domain/meal';
import { MealRow } from '@/features/meals/ui/MealRow';
import { usePreferences } from '@/features/preferences/application/preferences';
import { goalOn } from '@/features/preferences/domain/preferences';
import { drinkStore } from '@/features/water/application/drinks';
import { DrinkList } from '@/features/water/ui/DrinkList';
import { useDiary } from '@/shared/diary/hooks';
import { useEntries } from '@/shared/storage/hooks';
import type { Day } from '@/shared/time/day';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/Notice';

export const DayMeals = memo(function DayMeals({ day, empty }: { day: Day; empty: string }) {
  const { entries, readiness } = useEntries(mealStore(useDiary()), day);
  if (entries.length === 0 && readiness !== 'ready') return null;
  return (
    <Card flush title="Meals">
      {entries.length === 0 && <EmptyState icon="restaurant-outline" message={empty} />}
      {[...entries].sort(newestMealFirst).map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
    </Card>
  );
});

export const DayDrinks = memo(function DayDrinks({ day }: { day: Day }) {
  const { entries } = useEntries(drinkStore(useDiary()), day);
  return <DrinkList drinks={entries} units={goalOn(usePreferences(), day).units} />;
});
