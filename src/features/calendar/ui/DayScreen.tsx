import type { ReactElement } from 'react';
import { DayDrinks, DayMeals } from '@/features/today/ui/DayEntries';
import { DaySummary } from '@/features/today/ui/DaySummary';
import { useFormats, useToday } from '@/shared/diary/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';
import { daySchema } from '@/shared/time/day';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';

export function DayScreen({ route }: ScreenProps<'DayView'>): ReactElement {
  const formats = useFormats();
  const today = useToday();
  // A link can carry anything.
  const day = daySchema.safeParse(route.params?.day).data ?? today;
  return (
    <Screen
      back
      overlapped
      title={formats.date(day, 'withYear')}
      subtitle={formats.date(day, 'weekday')}
    >
      <DaySummary day={day} />
      <StorageNotice />
      <DayMeals day={day} empty="No meals logged on this day." />
      <DayDrinks day={day} />
    </Screen>
  );
}
