import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { mealStore } from '@/features/meals/application/meals';
import { tallyMeals } from '@/features/meals/domain/tally';
import { usePreferences } from '@/features/preferences/application/preferences';
import { goalOn } from '@/features/preferences/domain/preferences';
import { drinkStore } from '@/features/water/application/drinks';
import { waterDay } from '@/features/water/domain/water';
import { WaterRing } from '@/features/water/ui/WaterRing';
import { useDiary } from '@/shared/diary/hooks';
import { useEntries } from '@/shared/storage/hooks';
import { useLargeText } from '@/shared/theme/useLargeText';
import type { Day } from '@/shared/time/day';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';

const Numeral = memo(function Numeral({
  count,
  noun,
  accent,
}: {
  count: number | string;
  noun: string;
  accent?: boolean;
}) {
  return (
    <View className="items-center">
      <Text variant="display" tone={accent ? 'accent' : 'ink'}>
        {count}
      </Text>
      <Text variant="caption" tone="muted">
        {noun}
      </Text>
    </View>
  );
});

const MealCounter = memo(function MealCounter({ day }: { day: Day }) {
  const { entries, readiness } = useEntries(mealStore(useDiary()), day);
  const { mindful, automatic, total } = tallyMeals(entries);
  const known = readiness === 'ready' || total > 0;
  return (
    <Figure
      label={known ? `${mindful} mindful, ${automatic} automatic` : 'Meals: not read'}
      className="grow flex-row justify-center"
    >
      <Numeral accent count={known ? mindful : '–'} noun="mindful" />
      <Text variant="title" tone="muted" className="pt-1.5">
        /
      </Text>
      <Numeral count={known ? automatic : '–'} noun="automatic" />
    </Figure>
  );
});

const DayRing = memo(function DayRing({ day }: { day: Day }) {
  const { entries, readiness } = useEntries(drinkStore(useDiary()), day);
  const water = waterDay(entries, goalOn(usePreferences(), day));
  return <WaterRing water={water} known={readiness === 'ready' || entries.length > 0} />;
});

/** The hero card: the day's counter and its water ring. */
export function DaySummary({ day, children }: { day: Day; children?: ReactNode }): ReactElement {
  return (
    <Card hero>
      <View
        className={
          useLargeText() ? 'items-center gap-3' : 'flex-row items-center justify-between gap-2'
        }
      >
        <MealCounter day={day} />
        <DayRing day={day} />
      </View>
      {children}
    </Card>
  );
}
