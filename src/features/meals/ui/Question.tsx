import { useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { useController, type Control } from 'react-hook-form';
import { haptics } from '@/shared/platform/haptics';
import { moveFocus } from '@/shared/ui/focus';
import { ErrorText } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';
import type { CheckIn, CheckInValues } from '../domain/checkIn';
import type { Answers } from '../domain/meal';

export type CheckInControl = Control<CheckInValues, unknown, CheckIn>;

interface AnswerProps<Name extends keyof Answers> {
  label: string;
  value: Answers[Name] | null;
  onChange(value: Answers[Name]): void;
  firstRef: Ref<View>;
}

interface Props<Name extends keyof Answers> {
  control: CheckInControl;
  name: Name;
  title: string;
  missing: string;
  scrollTo(y: number): void;
  children(answer: AnswerProps<Name>): ReactElement;
}

/** A required question. The form focuses it when Save finds it unanswered. */
export function Question<Name extends keyof Answers>(props: Props<Name>): ReactElement {
  const { control, name, title, missing, scrollTo, children } = props;
  const { field, fieldState } = useController({ control, name });
  const { onChange, ref: focusTarget } = field;
  const value = field.value as Answers[Name] | null;
  const firstRef = useRef<View>(null);
  const top = useRef(0);

  useImperativeHandle(focusTarget, () => ({
    focus(): void {
      scrollTo(top.current);
      moveFocus(firstRef.current);
    },
  }));

  const choose = useCallback(
    (answer: Answers[Name]) => {
      haptics.tick();
      onChange(answer);
    },
    [onChange],
  );

  return (
    <View className="gap-2" onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      <Text variant="label" level={2}>
        {title}
      </Text>
      {fieldState.invalid && <ErrorText message={missing} />}
      {children({ label: title, value, onChange: choose, firstRef })}
    </View>
  );
}
