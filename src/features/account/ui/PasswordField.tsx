import { useState, type ComponentProps, type ReactElement } from 'react';
import { IconButton } from '@/shared/ui/Button';
import { Field } from '@/shared/ui/Field';
import { MIN_PASSWORD_LENGTH } from '../domain/api';

type Props = Omit<ComponentProps<typeof Field>, 'label'> & { isNew?: boolean };

export function PasswordField({ isNew, ...field }: Props): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      label="Password"
      hint={isNew ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          label={shown ? 'Hide characters' : 'Show characters'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
