import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fastingAt } from '@/features/fasting/domain/window';
import { mealStore } from '@/features/meals/application/meals';
import { tallyMeals } from '@/features/meals/domain/tally';
import { WindowSplitFigures } from '@/features/meals/ui/WindowSplitFigures';
import { usePreferences } from '@/features/preferences/application/preferences';
import type { FastingChoice } from '@/features/preferences/domain/preferences';
import { useDiary, useFormats, useMinute, useZone } from '@/shared/diary/hooks';
import { useEntries } from '@/shared/storage/hooks';
import { shiftDay } from '@/shared/time/day';
import { wallClockIn } from '@/shared/time/zone';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Row';
import { Text } from '@/shared/ui/Text';

const NO_BREAK_SPACE = '\u00A0';

interface EatenProps {
  opened: number;
  closes: number;
  inWindow: boolean;
}

function EatenInWindow({ opened, closes, inWindow }: EatenProps): ReactElement | null {
  const zone = useZone();
  // A day either side, for meals that were logged in another zone.
  const { entries } = useEntries(
    mealStore(useDiary()),
    shiftDay(wallClockIn(zone, opened).day, -1),
    shiftDay(wallClockIn(zone, closes).day, 1),
  );
  const eaten = entries.filter(
    ({ eatenAt }) => Date.parse(eatenAt) >= opened && Date.parse(eatenAt) < closes,
  );
  const split = tallyMeals(eaten).inWindow;

  if (split.hunger + split.closing + split.other === 0) return null;
  return (
    <View className="gap-2 px-4 pb-2.5">
      <Text variant="caption" tone="muted">
        {inWindow ? 'Eaten in this window' : 'Eaten in the last window'}
      </Text>
      <WindowSplitFigures split={split} />
    </View>
  );
}

function WindowState({
  fasting,
  onPress,
}: {
  fasting: FastingChoice;
  onPress(): void;
}): ReactElement {
  const formats = useFormats();
  const zone = useZone();
  const now = useMinute();
  const { inWindow, nextChange, opened, closes } = fastingAt(fasting, zone, now);
  const title = inWindow ? 'Window open' : 'Fasting';
  const left = `${formats.duration(nextChange - now)} left`;
  const change = inWindow ? 'closes' : 'opens';
  const at = formats.time(wallClockIn(zone, nextChange).time);
  return (
    <>
      <Row
        icon={inWindow ? 'sunny-outline' : 'moon-outline'}
        fill={inWindow ? 'butter' : 'lilac'}
        title={title}
        caption={`${left}\nWindow ${change} at ${at.replace(' ', NO_BREAK_SPACE)}`}
        spoken={`${title}. ${left} · window ${change} at ${at}`}
        onPress={onPress}
      />
      <EatenInWindow opened={opened} closes={closes} inWindow={inWindow} />
    </>
  );
}

export function FastingCard(): ReactElement {
  const navigation = useNavigation();
  const fasting = usePreferences();
  const openSettings = (): void => navigation.navigate('Fasting');
  return (
    <Card flush>
      {fasting.fastingEnabled ? (
        <WindowState fasting={fasting} onPress={openSettings} />
      ) : (
        <Row icon="hourglass-outline" fill="inset" title="Fasting is off" onPress={openSettings} />
      )}
    </Card>
  );
}
