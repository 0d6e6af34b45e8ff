import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { usePreferences } from '@/features/preferences/application/preferences';
import { useZone } from '@/shared/diary/hooks';
import { clipEdit, countCharacters } from '@/shared/text/characters';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/Field';
import { Notice } from '@/shared/ui/Notice';
import { Tag } from '@/shared/ui/Tag';
import { Text } from '@/shared/ui/Text';
import { placeMeal } from '../domain/checkIn';
import { HUNGRY_FROM, WHAT_TEXT_MAX, type Meal } from '../domain/meal';
import { KIND_OPTIONS } from './options';
import type { CheckInControl } from './Question';

interface Props {
  control: CheckInControl;
}

/** Physical hunger with a low number suggests that the scale was read backwards. */
export function ScaleHint({ control }: Props): ReactElement | null {
  const [level, trigger] = useWatch({ control, name: ['hungerBefore', 'trigger'] });
  if (trigger !== 'hunger' || level === null || level >= HUNGRY_FROM) return null;
  return (
    <Notice
      kind="result"
      message="On this scale, higher means hungrier: 0 is not hungry and 10 is very hungry."
    />
  );
}

const CLOSING_QUESTION = 'Eating to close the window?';
const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function WindowQuestion({
  control,
  original,
}: Props & { original: Meal | null }): ReactElement | null {
  const eatenAt = useWatch({ control, name: 'eatenAt' });
  const { value, onChange } = useController({ control, name: 'closingWindow' }).field;
  const { inWindow, askClosing } = placeMeal(eatenAt, original, usePreferences(), useZone());
  if (inWindow === false) {
    return (
      <View className="flex-row">
        <Tag label="Outside window" />
      </View>
    );
  }
  if (!askClosing) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink">
        <Text variant="label" level={2}>
          {CLOSING_QUESTION}
        </Text>
        <Text variant="caption" tone="muted">
          Optional
        </Text>
      </View>
      <Choices
        look="chip"
        label={CLOSING_QUESTION}
        options={YES_OR_NO}
        value={value}
        onChange={(answer) => onChange(answer === value ? null : answer)}
      />
    </View>
  );
}

export function Extras({ control }: Props): ReactElement {
  const kind = useController({ control, name: 'kind' }).field;
  const what = useController({ control, name: 'whatText' }).field;
  const length = countCharacters(what.value);

  return (
    <View className="gap-3 border-t border-line pt-4">
      <Choices
        look="chip"
        label="Meal or snack"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Field
        label="What I ate"
        hint={length === 0 ? 'Optional' : `${length} of ${WHAT_TEXT_MAX}`}
        returnKeyType="done"
        value={what.value}
        onChangeText={(text) => what.onChange(clipEdit(what.value, text, WHAT_TEXT_MAX))}
      />
    </View>
  );
}
