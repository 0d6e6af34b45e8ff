import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { rememberFocus } from './focus';
import { ErrorText } from './Notice';
import { Text } from './Text';
import { useAction } from './useAction';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Shown for as long as it is rendered. `Alert` would show nothing in a browser. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);
  // A tapped reminder can open a screen over this, and iOS then closes it without telling.
  useEffect(() => navigation.addListener('blur', onDismiss), [navigation, onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-5 py-16"
        >
          <View className="w-full max-w-[400px] gap-3 rounded-hero bg-card p-5">
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {!!message && (
              <Text variant="small" tone="muted">
                {message}
              </Text>
            )}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<DialogProps, 'children'> {
  confirm: string;
  cancel?: string;
  /** If it rejects, the dialog stays and says why. Closing it on success is up to the caller. */
  onConfirm(): Promise<unknown> | void;
}

/** Asks before something that cannot be undone. */
export function Confirm({
  confirm,
  cancel = 'Cancel',
  onConfirm,
  ...dialog
}: ConfirmProps): ReactElement {
  const action = useAction(onConfirm);
  return (
    <Dialog {...dialog}>
      {!!action.failure && <ErrorText message={action.failure} />}
      {/* First, so that it has the focus and a repeated Enter destroys nothing. */}
      <Button label={cancel} variant="secondary" onPress={dialog.onDismiss} />
      <Button label={confirm} variant="danger" busy={action.busy} onPress={action.run} />
    </Dialog>
  );
}
