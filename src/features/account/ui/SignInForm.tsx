import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDevice } from '@/shared/diary/hooks';
import { Button } from '@/shared/ui/Button';
import { Field } from '@/shared/ui/Field';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';
import { AuthError } from '../application/authGateway';
import { useAccount } from '../application/hooks';
import { credentialsSchema, emailSchema, type Credentials } from '../domain/api';
import { explainAuthFailure } from './explainAuthFailure';
import { PasswordField } from './PasswordField';

const resolver = zodResolver(credentialsSchema);

const MODES = {
  logIn: { title: 'Welcome', submit: 'Sign in', other: 'New here? Sign up' },
  signUp: {
    title: 'Start your diary',
    submit: 'Create account',
    other: 'Have an account? Sign in',
  },
  reset: { title: 'Reset your password', submit: 'Send reset link', other: 'Back to sign in' },
};
type Mode = keyof typeof MODES;

const OFFLINE = explainAuthFailure(new AuthError('unreachable'));

export function SignInForm(): ReactElement {
  const account = useAccount();
  const { onReconnect } = useDevice();
  const [mode, setMode] = useState<Mode>('logIn');
  const [resetSentTo, setResetSentTo] = useState<string | null>(null);
  const form = useForm<Credentials>({ resolver, defaultValues: { email: '', password: '' } });

  const sending = useAction(async () => {
    setResetSentTo(null);
    if (mode !== 'reset') return form.handleSubmit((credentials) => account[mode](credentials))();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    await account.requestReset(email);
    setResetSentTo(email);
  }, explainAuthFailure);
  const send = (): void => void sending.run();

  const retryIfOffline = useEffectEvent(() => sending.failure === OFFLINE && send());
  useEffect(() => onReconnect(() => retryIfOffline()), [onReconnect]);

  function switchTo(next: Mode): void {
    setMode(next);
    setResetSentTo(null);
    sending.clearFailure();
    form.clearErrors();
  }

  return (
    <View className="gap-4">
      <Text variant="heading" level={2}>
        {MODES[mode].title}
      </Text>
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <Field
            ref={ref}
            label="E-mail"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType={mode === 'reset' ? 'send' : 'next'}
            value={value}
            error={fieldState.error?.message}
            onChangeText={onChange}
            onSubmitEditing={mode === 'reset' ? send : () => form.setFocus('password')}
          />
        )}
      />
      {mode !== 'reset' && (
        <Controller
          control={form.control}
          name="password"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <PasswordField
              ref={ref}
              isNew={mode === 'signUp'}
              value={value}
              error={fieldState.error?.message}
              onChangeText={onChange}
              onSubmitEditing={send}
            />
          )}
        />
      )}
      {!!sending.failure && <Notice kind="problem" message={sending.failure} />}
      {resetSentTo !== null && (
        <Notice
          kind="result"
          icon="mail-outline"
          message={`If ${resetSentTo} has an account, a link is on its way. It works once, for 30 minutes.`}
        />
      )}
      <Button label={MODES[mode].submit} busy={sending.busy} onPress={send} />
      <View>
        <Button
          variant="quiet"
          label={MODES[mode].other}
          onPress={() => switchTo(mode === 'logIn' ? 'signUp' : 'logIn')}
        />
        {mode === 'logIn' && (
          <Button variant="quiet" label="Forgot password?" onPress={() => switchTo('reset')} />
        )}
      </View>
    </View>
  );
}
