import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/shared/theme/tokens';
import { announce } from './focus';
import { Rise } from './motion/Rise';
import { Text } from './Text';
import { hideToast, useShownToast } from './toast';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
/** Above the tab bar and the floating button. */
const CLEARANCE = 148;

export function ToastHost(): ReactElement {
  const toast = useShownToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const action = toast?.action;

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    // The region is always there, since a screen reader reports only changes to one.
    <View aria-live="polite" style={{ bottom: bottom + CLEARANCE }} className="absolute inset-x-5">
      {toast && (
        <Rise>
          <View
            role="status"
            style={shadows.floating}
            className="min-h-14 flex-row flex-wrap items-center justify-end gap-x-2 rounded-row bg-toast py-1.5 pl-4 pr-2"
          >
            <Text variant="small" tone="onToast" className="shrink grow basis-[9rem] py-1">
              {toast.message}
            </Text>
            {action && (
              <Pressable
                role="button"
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
                className="min-h-11 justify-center rounded-row bg-mint px-3.5 active:opacity-70"
              >
                <Text variant="label" tone="onMint">
                  {action.label}
                </Text>
              </Pressable>
            )}
          </View>
        </Rise>
      )}
    </View>
  );
}
