import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { checkInForm } from '@/features/meals/application/meals';
import { usePreferences } from '@/features/preferences/application/preferences';
import { goalOn } from '@/features/preferences/domain/preferences';
import { AccessNotice } from '@/features/subscription/ui/AccessNotice';
import { AddWater } from '@/features/water/ui/AddWater';
import { useFormats, useToday } from '@/shared/diary/hooks';
import { DraftOffers } from '@/shared/forms/DraftOffers';
import { AfterFirstFrame } from '@/shared/ui/AfterFirstFrame';
import { FloatingButton } from '@/shared/ui/FloatingButton';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { DayDrinks, DayMeals } from './DayEntries';
import { DaySummary } from './DaySummary';
import { FastingCard } from './FastingCard';

export function TodayScreen({ offer }: { offer?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Screen
      overlapped
      title="Today"
      subtitle={useFormats().date(today, 'full')}
      floating={
        <FloatingButton label="Log eating" onPress={() => navigation.navigate('CheckIn')} />
      }
    >
      <DaySummary day={today}>
        <AddWater units={goalOn(usePreferences(), today).units} />
      </DaySummary>
      <StorageNotice />
      <DraftOffers
        kind={checkInForm}
        noun="check-in"
        onFinish={(draftId) => navigation.navigate('CheckIn', { draftId })}
      />
      <AccessNotice />
      {offer}
      <FastingCard />
      <DayMeals day={today} empty="No meals logged yet today." />
      <AfterFirstFrame>
        <DayDrinks day={today} />
      </AfterFirstFrame>
    </Screen>
  );
}
