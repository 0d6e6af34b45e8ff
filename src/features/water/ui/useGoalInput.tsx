import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_ML, type Units, type WaterGoal } from '@/features/preferences/domain/preferences';
import { useFormats } from '@/shared/diary/hooks';
import { Choices, type Option } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/Field';
import { parseAmount } from '../domain/amount';
import { fromMl } from '../domain/water';

const UNITS: Option<Units>[] = [
  { value: 'ml', label: 'Millilitres (ml)' },
  { value: 'oz', label: 'Fluid ounces (oz)' },
];

export interface GoalInput {
  fields: ReactElement;
  changed: boolean;
  /** The goal, or null after showing what is wrong with it. */
  read(): WaterGoal | null;
}

/** The goal and its unit, for Onboarding and Settings. */
export function useGoalInput(initial: WaterGoal): GoalInput {
  const formats = useFormats();
  // Until something is typed the stored millilitres stand, so switching units rounds nothing.
  const [goal, setGoal] = useState(initial);
  const [typed, setTyped] = useState<string | null>(null);
  const [problem, setProblem] = useState<string>();
  const { units } = goal;
  const amount =
    typed === null ? { ml: goal.goalMl } : parseAmount(typed, units, GOAL_ML, formats.number);

  function switchUnits(to: Units): void {
    setProblem(undefined);
    setGoal({ goalMl: 'ml' in amount ? amount.ml : goal.goalMl, units: to });
    // An amount that makes no sense in this unit may have been meant for the other.
    if ('ml' in amount) setTyped(null);
  }

  return {
    changed: typed !== null || units !== initial.units || goal.goalMl !== initial.goalMl,
    read() {
      setProblem('problem' in amount ? amount.problem : undefined);
      return 'ml' in amount ? { goalMl: amount.ml, units } : null;
    },
    fields: (
      <View className="gap-4">
        <Field
          label="Daily water goal"
          hint={units}
          inputMode="decimal"
          value={typed ?? formats.number(fromMl(goal.goalMl, units))}
          error={problem}
          onChangeText={setTyped}
        />
        <Choices label="Units" options={UNITS} value={units} onChange={switchUnits} />
      </View>
    ),
  };
}
