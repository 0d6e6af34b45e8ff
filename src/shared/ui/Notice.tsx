import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useLargeText } from '@/shared/theme/useLargeText';
import { usePalette } from '@/shared/theme/usePalette';
import { announce, outOfTabOrder } from './focus';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => announce(message), [message]);
  return (
    <Text role="alert" aria-live="assertive" variant="small" tone="alert">
      {message}
    </Text>
  );
}

interface NoticeProps {
  message: string;
  /** `problem` and `result` are read out when they appear; `calm` is not. */
  kind?: 'calm' | 'result' | 'problem';
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ message, kind = 'calm', icon, children }: NoticeProps): ReactElement {
  const large = useLargeText();
  const problem = kind === 'problem';
  useEffect(() => (kind === 'calm' ? undefined : announce(message)), [kind, message]);
  return (
    <View className={`gap-2 rounded-row p-3.5 ${problem ? 'bg-alert-tint' : 'bg-tint'}`}>
      <View className="flex-row gap-2.5">
        {!large && (
          <Icon
            name={icon ?? (problem ? 'alert-circle-outline' : 'information-circle-outline')}
            color={problem ? 'alert' : 'accent'}
          />
        )}
        <Text
          {...(kind !== 'calm' && { role: problem ? 'alert' : 'status', 'aria-live': 'polite' })}
          variant="small"
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {!!children && <View className="flex-row flex-wrap justify-end gap-2">{children}</View>}
    </View>
  );
}

/** A problem in a pinned footer. At large text it scrolls, so that the form stays in view. */
export function FooterProblem({ message }: { message: string }): ReactElement {
  return (
    <ScrollView className="max-h-40 grow-0 rounded-row" {...outOfTabOrder(false)}>
      <Notice kind="problem" message={message} />
    </ScrollView>
  );
}

export function EmptyState({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View className="items-center gap-3 px-5 py-6">
      <IconCircle name={icon} size={56} />
      <Text variant="small" tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette().accent} className="p-6" />;
}
