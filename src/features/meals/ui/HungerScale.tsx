import { memo, type ReactElement, type Ref } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '@/shared/theme/useLargeText';
import { outOfTabOrder } from '@/shared/ui/focus';
import { Text } from '@/shared/ui/Text';
import { HUNGER_BANDS, hungerName } from '../domain/wording';

interface LevelProps {
  level: number;
  chosen: boolean;
  tabStop: boolean;
  onChoose(level: number): void;
  ref?: Ref<View>;
}

const Level = memo(function Level({ level, chosen, tabStop, onChoose, ref }: LevelProps) {
  return (
    <Pressable
      ref={ref}
      role="radio"
      aria-label={`Hunger ${hungerName(level)}`}
      aria-checked={chosen}
      {...outOfTabOrder(!tabStop)}
      onPress={() => onChoose(level)}
      className="min-h-11 min-w-11 flex-1 items-center justify-center pt-1 active:opacity-70"
    >
      <View
        className={`min-h-[2rem] min-w-[2rem] items-center justify-center rounded-full px-1.5 ${chosen ? 'bg-mint' : 'bg-inset'}`}
      >
        <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'onMint' : 'ink'}>
          {level}
        </Text>
      </View>
    </Pressable>
  );
});

const TWO_ROWS = [HUNGER_BANDS.slice(0, 3), HUNGER_BANDS.slice(3)];
const A_ROW_EACH = HUNGER_BANDS.map((band) => [band]);

interface Props {
  label: string;
  value: number | null;
  onChange(level: number): void;
  firstRef: Ref<View>;
}

interface BandProps extends Omit<Props, 'label' | 'value'> {
  word: string;
  levels: number[];
  /** The answer, if it lies in this band. */
  value: number | null;
  tabStop: number | null;
}

const Band = memo(function Band({ word, levels, value, tabStop, onChange, firstRef }: BandProps) {
  const chosen = value !== null;
  return (
    <View style={{ flex: levels.length }} className="pb-1.5">
      {/* The edge lies behind the targets: six of them leave no room for it on a small phone. */}
      <View
        className={`absolute inset-0 rounded-row border-2 ${chosen ? 'border-mint-deep bg-tint' : 'border-line bg-card'}`}
      />
      <View className="flex-row">
        {levels.map((level) => (
          <Level
            key={level}
            ref={level === 0 ? firstRef : undefined}
            level={level}
            chosen={level === value}
            tabStop={level === tabStop}
            onChoose={onChange}
          />
        ))}
      </View>
      <Text aria-hidden variant="caption" className="px-1 text-center">
        {word}
      </Text>
    </View>
  );
});

const within = (levels: number[], level: number | null): number | null =>
  level !== null && levels.includes(level) ? level : null;

/** Eleven targets, on a card for each word. */
export function HungerScale({ label, value, ...answer }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {(useLargeText() ? A_ROW_EACH : TWO_ROWS).map((bands, row) => (
        <View key={row} className="flex-row gap-2">
          {bands.map((band) => (
            <Band
              key={band.word}
              {...band}
              {...answer}
              value={within(band.levels, value)}
              tabStop={within(band.levels, value ?? 0)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
