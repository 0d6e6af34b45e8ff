import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAccount } from '@/features/account/application/hooks';
import { FastingFields } from '@/features/fasting/ui/FastingFields';
import {
  setFasting,
  setWaterGoal,
  usePreferences,
} from '@/features/preferences/application/preferences';
import { goalOn } from '@/features/preferences/domain/preferences';
import { useReminderSync } from '@/features/reminders/application/hooks';
import { useSubscription } from '@/features/subscription/application/hooks';
import { TRIAL_TERMS } from '@/features/subscription/ui/wording';
import { useGoalInput } from '@/features/water/ui/useGoalInput';
import { useDiary, useToday } from '@/shared/diary/hooks';
import { Button, IconButton } from '@/shared/ui/Button';
import { Meter } from '@/shared/ui/Meter';
import { FooterProblem, Notice } from '@/shared/ui/Notice';
import { Sheet, SheetIntro } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

const INTROS = [
  {
    icon: 'hourglass-outline',
    title: 'Do you keep an eating window?',
    hint: 'The diary works just as well without one.',
  },
  {
    icon: 'water-outline',
    title: 'How much water a day?',
    hint: 'You can change this in Settings at any time.',
  },
  {
    icon: 'notifications-outline',
    title: 'Allow gentle reminders?',
    hint: 'Continue asks your device for permission. Nothing is sent until you choose a reminder in Settings.',
  },
] as const;

export function OnboardingScreen(): ReactElement {
  const diary = useDiary();
  const account = useAccount();
  const subscription = useSubscription();
  const reminders = useReminderSync();
  const preferences = usePreferences();
  const [step, setStep] = useState(0);
  const { fastingEnabled, fastHours, windowStart } = preferences;
  const [fasting, setFastingChoice] = useState({ fastingEnabled, fastHours, windowStart });
  const water = useGoalInput(goalOn(preferences, useToday()));

  const leaveStep = useAction(async (keep: boolean) => {
    if (step === 0 && keep) await setFasting(diary, fasting);
    if (step === 1 && keep) {
      const goal = water.read();
      if (!goal) return;
      await setWaterGoal(diary, goal);
    }
    if (step < INTROS.length - 1) return setStep(step + 1);
    // The system's prompt may stay unanswered, so Today does not wait for it.
    if (keep) void reminders.requestPermission();
    await subscription.startTrial();
    await account.finishGreeting();
  });

  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);

  const progress = `Step ${step + 1} of ${INTROS.length}`;
  return (
    <Sheet
      scrollRef={scroll}
      top={
        <View className="gap-2 px-8 pb-6 pt-6">
          <Text variant="small" tone="onHeader" aria-live="polite">
            {progress}
          </Text>
          <Meter onHeader label={progress} fraction={(step + 1) / INTROS.length} />
        </View>
      }
      footer={
        <>
          {!!leaveStep.failure && <FooterProblem message={`Not saved. ${leaveStep.failure}`} />}
          <View className="flex-row items-center gap-3">
            {step > 0 && (
              <IconButton
                label="Back"
                icon="chevron-back"
                variant="square"
                onPress={() => setStep(step - 1)}
              />
            )}
            <Button label="Continue" className="flex-1" onPress={() => void leaveStep.run(true)} />
          </View>
          <Button label="Skip" variant="quiet" onPress={() => void leaveStep.run(false)} />
        </>
      }
    >
      <SheetIntro {...(INTROS[step] ?? INTROS[0])} />
      {step === 0 && (
        <FastingFields
          value={fasting}
          onChange={(change) => setFastingChoice({ ...fasting, ...change })}
        />
      )}
      {step === 1 && water.fields}
      {step === 2 && <Notice icon="leaf-outline" message={TRIAL_TERMS} />}
    </Sheet>
  );
}
