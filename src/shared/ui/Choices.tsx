import { memo, type ReactElement, type Ref } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '@/shared/theme/useLargeText';
import { outOfTabOrder } from './focus';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  caption?: string;
  icon?: IconName;
  /** The name for screen readers, where the label alone is too little. */
  spoken?: string;
}

/** A full-width option card, a compact card (three across), a pill, or a pill that shares a line. */
type Look = 'row' | 'tile' | 'chip' | 'segment';

const SHAPES: Record<Look, string> = {
  row: 'min-h-16 w-full flex-row items-center gap-3 rounded-row px-3.5 py-2.5',
  tile: 'min-h-16 grow basis-[30%] items-center gap-0.5 rounded-row px-0.5 py-1.5',
  segment: 'min-h-11 grow flex-row items-center justify-center gap-1 rounded-full px-2',
  chip: 'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-full px-3',
};

/** The edge and fill of anything that can be chosen. */
const choiceSurface = (chosen: boolean): string =>
  `border-2 active:opacity-70 ${chosen ? 'border-mint-deep bg-tint' : 'border-line bg-card'}`;

interface ChoiceProps<T> extends Option<T> {
  role: 'radio' | 'checkbox';
  look: Look;
  chosen: boolean;
  tabStop: boolean;
  disabled?: boolean;
  onChoose(value: T): void;
  ref?: Ref<View>;
}

function ChoiceView<T>(props: ChoiceProps<T>): ReactElement {
  const { value, label, caption, icon, spoken, role, look, chosen, ref } = props;
  const mark = chosen && look !== 'tile' && (
    <Icon
      name={look === 'row' ? 'checkmark-circle' : 'checkmark'}
      color="accent"
      size={look === 'row' ? 24 : 16}
    />
  );
  return (
    <Pressable
      ref={ref}
      role={role}
      aria-label={spoken ?? label}
      aria-checked={chosen}
      accessibilityHint={spoken ? undefined : caption}
      disabled={props.disabled}
      {...outOfTabOrder(!props.tabStop)}
      onPress={() => props.onChoose(value)}
      className={`${SHAPES[look]} ${choiceSurface(chosen)}`}
    >
      {look !== 'row' && mark}
      {icon && (
        <IconCircle name={icon} fill={chosen ? 'mint' : 'inset'} size={look === 'row' ? 40 : 32} />
      )}
      {look === 'row' ? (
        <View className="flex-1">
          <Text>{label}</Text>
          {!!caption && (
            <Text variant="small" tone="muted">
              {caption}
            </Text>
          )}
        </View>
      ) : (
        <Text variant={look === 'tile' ? 'caption' : 'small'} className="shrink text-center">
          {label}
        </Text>
      )}
      {look === 'row' && mark}
    </Pressable>
  );
}

const Choice = memo(ChoiceView) as typeof ChoiceView;

interface ChoicesProps<T> {
  /** The question, for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange(value: T): void;
  look?: Look;
  disabled?: boolean;
  /** Receives the first option, so that focus can be moved to the question. */
  firstRef?: Ref<View>;
}

export function Choices<T>(props: ChoicesProps<T>): ReactElement {
  const { label, options, value, onChange, look = 'row', disabled, firstRef } = props;
  const large = useLargeText();
  const tabStop = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option, index) => (
        <Choice
          {...option}
          key={String(option.value)}
          ref={index === 0 ? firstRef : undefined}
          role="radio"
          look={look === 'tile' && large ? 'row' : look}
          icon={large ? undefined : option.icon}
          chosen={option.value === value}
          tabStop={index === tabStop}
          disabled={disabled}
          onChoose={onChange}
        />
      ))}
    </View>
  );
}

interface MultiChoicesProps<T> {
  label: string;
  options: readonly Option<T>[];
  values: readonly T[];
  onChange(values: T[]): void;
}

/** Chips of which any number can be on. */
export function MultiChoices<T>(props: MultiChoicesProps<T>): ReactElement {
  const { label, options, values, onChange } = props;
  const flip = (flipped: T): void =>
    onChange(
      options
        .map(({ value }) => value)
        .filter((value) => values.includes(value) !== (value === flipped)),
    );
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Choice
          {...option}
          key={String(option.value)}
          role="checkbox"
          look="chip"
          chosen={values.includes(option.value)}
          tabStop
          onChoose={flip}
        />
      ))}
    </View>
  );
}
