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
      className={`min-h-11 min-w-11 flex-1 items-center justify-center rounded-row border-2 active:opacity-70 ${chosen ? 'border-mint-deep bg-mint' : 'border-line bg-card'}`}
    >
      <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'onMint' : 'ink'}>
        {level}
      </Text>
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

/** Eleven targets, each band with its word beneath it. */
export function HungerScale({ label, value, onChange, firstRef }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {(useLargeText() ? A_ROW_EACH : TWO_ROWS).map((bands, row) => (
        <View key={row} className="flex-row gap-1">
          {bands.map(({ word, levels }) => (
            <View key={word} style={{ flex: levels.length }} className="gap-0.5">
              <View className="flex-row gap-0.5">
                {levels.map((level) => (
                  <Level
                    key={level}
                    ref={level === 0 ? firstRef : undefined}
                    level={level}
                    chosen={level === value}
                    tabStop={level === (value ?? 0)}
                    onChoose={onChange}
                  />
                ))}
              </View>
              <Text
                aria-hidden
                variant="caption"
                tone={value !== null && levels.includes(value) ? 'accent' : 'muted'}
                className="text-center"
              >
                {word}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
