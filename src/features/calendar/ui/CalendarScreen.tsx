import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mealStore } from '@/features/meals/application/meals';
import { usePreferences } from '@/features/preferences/application/preferences';
import { drinkStore } from '@/features/water/application/drinks';
import { useDiary, useFormats, useToday } from '@/shared/diary/hooks';
import { useEntries } from '@/shared/storage/hooks';
import { useLargeText } from '@/shared/theme/useLargeText';
import { firstDayOf, lastDayOf, monthOf, shiftMonth, type Month } from '@/shared/time/day';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Pager } from '@/shared/ui/Pager';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { Text } from '@/shared/ui/Text';
import { marksOf, weeksOf } from '../domain/monthGrid';
import { DayCell, DotMark, WaterTick } from './DayCell';

/** Below this width, seven targets of 44 points need the gutters too. */
const ROOMY_WIDTH = 360;

function MonthGrid({ month }: { month: Month }): ReactElement {
  const diary = useDiary();
  const formats = useFormats();
  const today = useToday();
  const preferences = usePreferences();
  const weekdayStyle = useLargeText() ? 'weekdayInitial' : 'weekdayShort';
  const meals = useEntries(mealStore(diary), firstDayOf(month), lastDayOf(month));
  const drinks = useEntries(drinkStore(diary), firstDayOf(month), lastDayOf(month));
  return (
    <View>
      <View aria-hidden testID="weekdays" className="flex-row pb-1">
        {formats.weekdays.map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" className="flex-1 text-center">
            {formats.weekday(weekday, weekdayStyle)}
          </Text>
        ))}
      </View>
      {weeksOf(month, formats.firstWeekday).map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((day, place) =>
            day === null ? (
              <View key={`blank-${place}`} className="flex-1 border-2 border-transparent" />
            ) : (
              <DayCell
                key={place}
                day={day}
                name={formats.date(day, 'long')}
                when={day === today ? 'today' : day < today ? 'past' : 'future'}
                known={meals.readiness === 'ready'}
                {...marksOf(day, meals.entries, drinks.entries, preferences)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const LEGEND: [ReactNode, string][] = [
  [<DotMark key="green" dot="green" />, '70% or more mindful'],
  [<DotMark key="amber" dot="amber" />, '40 to 69% mindful'],
  [<DotMark key="red" dot="red" />, 'Under 40% mindful'],
  [<DotMark key="grey" dot="grey" />, 'No meals'],
  [<WaterTick key="water" />, 'Water goal met'],
];

export function CalendarScreen(): ReactElement {
  const formats = useFormats();
  const thisMonth = monthOf(useToday());
  const [monthsAway, setMonthsAway] = useState(0);
  const month = shiftMonth(thisMonth, monthsAway);
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  return (
    <Screen title="Calendar" subtitle="Choose a day to see its entries">
      <StorageNotice />
      <Card flush className={narrow ? '-mx-3.5' : 'px-1'}>
        <View className="p-2.5">
          <Pager
            unit="month"
            title={formats.month(month)}
            onStep={(step) => setMonthsAway(monthsAway + step)}
          />
        </View>
        <MonthGrid month={month} />
        {monthsAway !== 0 && (
          <Button variant="quiet" label="Back to this month" onPress={() => setMonthsAway(0)} />
        )}
      </Card>
      <Card>
        <View className="flex-row flex-wrap gap-y-2">
          {LEGEND.map(([mark, meaning]) => (
            <View key={meaning} className="min-w-[50%] max-w-full flex-row items-center gap-2 pr-1">
              <View className="w-4 items-center">{mark}</View>
              <Text variant="caption" tone="muted" className="shrink">
                {meaning}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Screen>
  );
}
