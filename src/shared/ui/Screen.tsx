import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { outOfTabOrder } from './focus';
import { Gradient } from './Gradient';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the round back button of a sub-screen. */
  back?: boolean;
  /** Leaves room for the first card to lie over the header's foot. */
  overlapped?: boolean;
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton label="Back" icon="chevron-back" variant="onHeader" onPress={navigation.goBack} />
  );
}

export function Header({ title, subtitle, back, overlapped }: HeaderProps): ReactElement {
  return (
    <View
      className={`flex-row items-center gap-3 overflow-hidden rounded-b-hero bg-header px-5 pt-5 ${overlapped ? '-mb-20 pb-20' : 'pb-5'}`}
    >
      <Gradient />
      {back && <BackButton />}
      <View className="flex-1">
        <Text variant={back ? 'heading' : 'title'} tone="onHeader" level={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="onHeader">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The page under any screen. What scrolls passes behind the status bar's strip, not under its icons. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View style={{ height: top }} className="bg-header" />
      {children}
    </KeyboardAvoidingView>
  );
}

/** Pinned under what scrolls, and above the keyboard and the home bar. */
export function Footer({
  children,
  inTab,
}: {
  children: ReactNode;
  inTab?: boolean;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={{ paddingBottom: inTab ? 12 : Math.max(bottom, 12) }}
      className="gap-2 border-t border-line bg-card px-5 pt-3"
    >
      {children}
    </View>
  );
}

/** Room at the end of a list, so that its last row can be scrolled clear of a floating button. */
export const FLOATING_CLEARANCE = 104;

interface ScreenProps extends HeaderProps {
  footer?: ReactNode;
  floating?: ReactNode;
  children: ReactNode;
}

/** A tab or sub-screen: the gradient header over a scrolling column of cards. */
export function Screen({ footer, floating, children, ...header }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = floating ? FLOATING_CLEARANCE : 20 + (header.back && !footer ? bottom : 0);
  return (
    <Page>
      <ScrollView keyboardShouldPersistTaps="handled" {...outOfTabOrder(false)}>
        <Header {...header} />
        <View style={{ paddingBottom }} className="gap-4 px-5 pt-4">
          {children}
        </View>
      </ScrollView>
      {!!footer && <Footer>{footer}</Footer>}
      {floating}
    </Page>
  );
}
