import { useState } from 'react';
import * as z from 'zod';
import { t } from '../../i18n';
import { IconButton, TextField, type TextFieldProps } from '../../ui';

export const PASSWORD_MIN = 8;

const email = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

export const resetRequest = z.object({ email });
export const credentials = z.object({ email, password: z.string().min(1) });
export const newCredentials = z.object({ email, password: z.string().min(PASSWORD_MIN) });

type InputProps = Omit<TextFieldProps, 'label'>;

export function EmailField(props: InputProps) {
  return (
    <TextField
      label={t('signIn.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: InputProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('signIn.password')}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? 'hide' : 'show'}
          label={t(shown ? 'signIn.hideTyping' : 'signIn.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
