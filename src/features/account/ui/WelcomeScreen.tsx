import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, shadows } from '@/shared/theme/tokens';
import { Gradient } from '@/shared/ui/Gradient';
import { LegalLinks } from '@/shared/ui/LegalLinks';
import { Page } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import mark from '../../../../assets/mark.png';
import { SignInForm } from './SignInForm';

export function WelcomeScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View className="-mb-10 grow items-center justify-center gap-2 bg-header px-5 pb-16 pt-8">
          <Gradient />
          <View
            aria-hidden
            style={[shadows.floating, { backgroundColor: palettes.light.card }]}
            className="mb-3 h-22 w-22 items-center justify-center rounded-hero"
          >
            <Image source={mark} style={{ width: 60, height: 60 }} />
          </View>
          <Text variant="title" tone="onHeader" level={1} className="text-center">
            Food Hunger Diary
          </Text>
          <Text variant="small" tone="onHeader" className="max-w-[18rem] text-center">
            Three short questions after you eat. Your patterns, without judgment.
          </Text>
        </View>
        <View
          style={{ paddingBottom: Math.max(bottom, 8) }}
          className="rounded-t-sheet bg-card px-6 pt-7"
        >
          <SignInForm />
          <LegalLinks />
        </View>
      </ScrollView>
    </Page>
  );
}
