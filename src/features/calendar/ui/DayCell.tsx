import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Day } from '@/shared/time/day';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { dotOf, type DayMarks, type Dot } from '../domain/monthGrid';

// A shape each, so that nothing depends on colour.
const DOTS: Record<Dot, string> = {
  green: 'h-3 w-3 rounded-full bg-share-high',
  amber: 'mx-px h-2.5 w-2.5 rotate-45 bg-share-middle',
  red: 'h-2.5 w-2.5 bg-share-low',
  grey: 'h-2 w-2 rounded-full border border-outline',
};

// Keyed, because NativeWind cannot add a transform to a view that is already mounted.
export const DotMark = ({ dot }: { dot: Dot }): ReactElement => (
  <View key={dot} testID={`dot-${dot}`} className={DOTS[dot]} />
);

export const WaterTick = (): ReactElement => (
  <Icon name="checkmark-sharp" color="water-ink" size={14} />
);

interface Props extends DayMarks {
  day: Day;
  /** "March 9". */
  name: string;
  when: 'past' | 'today' | 'future';
  /** False while the meals are not read, when "no meals" would be a guess. */
  known: boolean;
}

export const DayCell = memo(function DayCell({ day, name, when, known, share, waterMet }: Props) {
  const navigation = useNavigation();
  const meals = share !== null ? `${share}% mindful` : known && 'no meals';
  return (
    <Pressable
      role="button"
      aria-label={[name, meals, waterMet && 'water goal met'].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DayView', { day })}
      className={`min-h-14 flex-1 items-center justify-center rounded-row border-2 active:bg-inset ${when === 'today' ? 'border-mint-deep bg-tint' : 'border-transparent'}`}
    >
      <Text
        variant={when === 'today' ? 'label' : 'small'}
        tone={when === 'future' ? 'muted' : 'ink'}
      >
        {Number(day.slice(8))}
      </Text>
      <View className="h-4 flex-row items-center gap-0.5">
        {(share !== null || (known && when !== 'future')) && <DotMark dot={dotOf(share)} />}
        {waterMet && <WaterTick />}
      </View>
    </Pressable>
  );
});
