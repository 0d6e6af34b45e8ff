import type { ReactElement } from 'react';
import { setWaterGoal, usePreferences } from '@/features/preferences/application/preferences';
import { goalOn } from '@/features/preferences/domain/preferences';
import { useDiary, useToday } from '@/shared/diary/hooks';
import { SaveButton } from '@/shared/forms/SaveButton';
import { Card } from '@/shared/ui/Card';
import { Screen } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/toast';
import { useAction } from '@/shared/ui/useAction';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';
import { useGoalInput } from './useGoalInput';

export function WaterSettingsScreen(): ReactElement {
  const diary = useDiary();
  const input = useGoalInput(goalOn(usePreferences(), useToday()));
  const guard = useLeaveGuard(input.changed, 'these changes');
  const saving = useAction(async () => {
    const goal = input.read();
    if (!goal) return;
    await setWaterGoal(diary, goal);
    guard.leave();
    showToast({ message: 'Water goal saved' });
  });
  return (
    <Screen
      back
      title="Water"
      subtitle="A change applies from today on"
      footer={<SaveButton saving={saving} />}
    >
      <Card>{input.fields}</Card>
      {guard.question}
    </Screen>
  );
}
