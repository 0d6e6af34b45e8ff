import { useState, type ReactElement } from 'react';
import { mealStore } from '@/features/meals/application/meals';
import { HUNGRY_FROM, TRIGGERS } from '@/features/meals/domain/meal';
import { tallyMeals } from '@/features/meals/domain/tally';
import { TRIGGER_NAMES } from '@/features/meals/domain/wording';
import { WindowSplitFigures } from '@/features/meals/ui/WindowSplitFigures';
import { noteStore } from '@/features/notes/application/noteStore';
import { countEmotions, emotionName, EMOTIONS, type Note } from '@/features/notes/domain/note';
import { useDiary, useFormats, useToday } from '@/shared/diary/hooks';
import { useEntries, type Entries } from '@/shared/storage/hooks';
import { counted } from '@/shared/text/words';
import { Card } from '@/shared/ui/Card';
import { Choices, type Option } from '@/shared/ui/Choices';
import { Count, Counts } from '@/shared/ui/Figure';
import { Loading, Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { Text } from '@/shared/ui/Text';
import { firstDayOfRange, MEALS_FOR_PATTERNS, shareLine, type RangeDays } from '../domain/insights';
import { BarList } from './BarList';
import { ShareLine } from './ShareLine';

const RANGES: Option<RangeDays>[] = [
  { value: 7, label: '7 days' },
  { value: 28, label: '4 weeks' },
  { value: 84, label: '12 weeks' },
];

const Caption = ({ children }: { children: string }): ReactElement => (
  <Text variant="caption" tone="muted">
    {children}
  </Text>
);

const isUnread = ({ entries, readiness }: Entries<unknown>): boolean =>
  readiness !== 'ready' && entries.length === 0;

function EmotionsCard({ notes }: { notes: Entries<Note> }): ReactElement | null {
  if (isUnread(notes)) return null;
  const counts = countEmotions(notes.entries);
  return (
    <Card title="Emotions in your notes">
      <BarList
        color="violet"
        total={notes.entries.length}
        empty="No notes with emotions in this range."
        bars={EMOTIONS.map((emotion) => ({ label: emotionName(emotion), count: counts[emotion] }))}
      />
    </Card>
  );
}

function Cards({ days }: { days: RangeDays }): ReactElement {
  const diary = useDiary();
  const today = useToday();
  const first = firstDayOfRange(today, days);
  const meals = useEntries(mealStore(diary), first, today);
  const notes = useEntries(noteStore(diary), first, today);
  if (meals.readiness === 'loading' || notes.readiness === 'loading') return <Loading />;

  const tally = tallyMeals(meals.entries);
  const emotions = <EmotionsCard notes={notes} />;
  // Zeros would say that nothing was logged.
  if (isUnread(meals)) return emotions;
  const enough = tally.total >= MEALS_FOR_PATTERNS;
  return (
    <>
      {!enough && meals.readiness === 'ready' && (
        <Notice icon="analytics-outline" message="Log a few meals to see patterns." />
      )}
      <Card title="Mindful and automatic">
        <Counts>
          <Count label="Mindful" value={tally.mindful} />
          <Count label="Automatic" value={tally.automatic} />
        </Counts>
        {tally.share !== null && (
          <Caption>{`${tally.share}% of ${counted(tally.total, 'meal')} mindful`}</Caption>
        )}
      </Card>
      <Card title="What prompted eating">
        <BarList
          color="mint-deep"
          total={tally.total}
          empty="No meals in this range."
          bars={TRIGGERS.map((trigger) => ({
            label: TRIGGER_NAMES[trigger],
            count: tally.triggers[trigger],
          }))}
        />
      </Card>
      <Card title="Overeating">
        <Counts>
          <Count label="Overfull" value={tally.overfull} />
        </Counts>
        <Caption>Meals that ended overfull.</Caption>
      </Card>
      <Card title="Eating without hunger">
        <Counts>
          <Count label="Without hunger" value={tally.withoutHunger} />
        </Counts>
        <Caption>{`Meals begun at a hunger below ${HUNGRY_FROM}.`}</Caption>
      </Card>
      <Card title={days === 7 ? 'Mindful share by day' : 'Mindful share by week'}>
        {enough ? (
          <ShareLine points={shareLine(meals.entries, today, days)} />
        ) : (
          <Caption>{`The line appears with ${MEALS_FOR_PATTERNS} meals in this range.`}</Caption>
        )}
      </Card>
      {emotions}
      <Card title="Inside the fasting window">
        <WindowSplitFigures split={tally.inWindow} />
        <Caption>Meals logged inside the window while fasting was on.</Caption>
      </Card>
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const [days, setDays] = useState<RangeDays>(7);
  return (
    <Screen
      title="Insights"
      subtitle={`${formats.date(firstDayOfRange(today, days), 'short')} – ${formats.date(today, 'short')}`}
    >
      <Choices look="segment" label="Range" options={RANGES} value={days} onChange={setDays} />
      <StorageNotice />
      <Cards days={days} />
    </Screen>
  );
}
