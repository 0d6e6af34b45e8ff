import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/shared/theme/usePalette';
import { ErrorText } from './Notice';
import { Text } from './Text';

export type FieldHandle = TextInput;

interface Props extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  /** Beside the label: a unit, a count or "Optional". */
  hint?: string;
  error?: string;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<FieldHandle>;
}

export function Field({ label, hint, error, trailing, onBlur, ...input }: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const edge = error ? 'border-alert' : focused ? 'border-accent' : 'border-line';
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {!!hint && (
          <Text variant="caption" tone="muted" className="shrink">
            {hint}
          </Text>
        )}
      </View>
      <View className={`flex-row items-center rounded-row border-2 bg-page ${edge}`}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // No line height: iOS sets a single line off centre with one.
          className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[1rem] text-ink web:outline-none ${input.multiline ? 'min-h-40' : 'min-h-12'}`}
        />
        {trailing}
      </View>
      {!!error && <ErrorText message={error} />}
    </View>
  );
}
