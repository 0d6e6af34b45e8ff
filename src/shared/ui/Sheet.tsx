import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText } from '@/shared/theme/useLargeText';
import { IconButton } from './Button';
import { outOfTabOrder } from './focus';
import { Gradient } from './Gradient';
import { IconCircle, type IconName } from './Icon';
import { Footer, Page } from './Screen';
import { Text } from './Text';

interface SheetProps {
  /** What stands on the gradient, above the sheet. */
  top: ReactNode;
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTab?: boolean;
  /** At large text, such a footer scrolls with the rest, since it would leave no room to read. */
  tallFooter?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A white sheet rising over the gradient: onboarding, the paywall and the forms. */
export function Sheet(props: SheetProps): ReactElement {
  const { top, footer, inTab, tallFooter, scrollRef, children } = props;
  const { bottom } = useSafeAreaInsets();
  const pinned = !(useLargeText() && tallFooter);
  return (
    <Page>
      <View className="-mb-10 bg-header pb-10">
        <Gradient />
        {top}
      </View>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-card">
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...outOfTabOrder(false)}>
          <View
            style={{ paddingBottom: 20 + ((pinned && footer) || inTab ? 0 : bottom) }}
            className="gap-4 px-5 pt-5"
          >
            {children}
            {!pinned && footer}
          </View>
        </ScrollView>
      </View>
      {pinned && !!footer && <Footer inTab={inTab}>{footer}</Footer>}
    </Page>
  );
}

/** The slim header of a form's sheet. */
export function SheetBar({ title, onClose }: { title: string; onClose?(): void }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5 py-1.5">
      <Text variant="heading" tone="onHeader" level={1} className="flex-1">
        {title}
      </Text>
      {onClose && <IconButton label="Close" icon="close" variant="onHeader" onPress={onClose} />}
    </View>
  );
}

interface SheetIntroProps {
  icon: IconName;
  title: string;
  hint: string;
  level?: 1 | 2;
}

export function SheetIntro({ icon, title, hint, level = 1 }: SheetIntroProps): ReactElement {
  return (
    <View className="items-center gap-2">
      <IconCircle name={icon} size={64} />
      <Text
        variant={useLargeText() ? 'heading' : 'title'}
        level={level}
        className="max-w-full text-center"
      >
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
