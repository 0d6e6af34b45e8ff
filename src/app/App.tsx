import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AccountProvider } from '@/features/account/application/hooks';
import { FilesProvider } from '@/features/backup/application/files';
import { ReminderSyncProvider } from '@/features/reminders/application/hooks';
import { DeviceProvider } from '@/shared/diary/hooks';
import { COLUMN_WIDTH, palettes } from '@/shared/theme/tokens';
import { PaletteProvider } from '@/shared/theme/usePalette';
import { ToastHost } from '@/shared/ui/ToastHost';
import type { Launch } from './launch';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';
import { Trouble } from './Trouble';

function CurrentPhase({ launch }: { launch: Launch }): ReactElement | null {
  const phase = useStore(launch.phase);
  switch (phase.name) {
    case 'open':
      return (
        <SignedIn key={phase.session.userId} session={phase.session} workspace={phase.workspace} />
      );
    case 'signedOut':
      return <SignedOut />;
    case 'unreadable':
      return (
        <Trouble
          message="This device’s storage could not be read. Nothing has been changed or removed."
          onRetry={() => void launch.start()}
        />
      );
    case 'starting':
      return null;
  }
}

interface Props {
  launch: Launch;
  /** The splash stays up until this resolves. */
  ready: Promise<unknown>;
}

export function App({ launch, ready }: Props): ReactElement {
  const [shown, setShown] = useState(false);
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;

  useEffect(() => void ready.then(() => setShown(true)), [ready]);
  useEffect(() => (shown ? hideSplash() : undefined), [shown]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaletteProvider value={palette}>
        <DeviceProvider value={launch.adapters.device}>
          <AccountProvider value={launch.account}>
            <ReminderSyncProvider value={launch.reminders}>
              <FilesProvider value={launch.adapters.files}>
                <StatusBar style="auto" />
                <View className="flex-1 items-center bg-inset">
                  <View
                    role="main"
                    style={{ maxWidth: COLUMN_WIDTH }}
                    className="w-full flex-1 bg-page"
                  >
                    {shown && <CurrentPhase launch={launch} />}
                    <ToastHost />
                  </View>
                </View>
              </FilesProvider>
            </ReminderSyncProvider>
          </AccountProvider>
        </DeviceProvider>
      </PaletteProvider>
    </SafeAreaProvider>
  );
}
