import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useSchemaForm } from '../../forms/use-schema-form';
import { t } from '../../i18n';
import type { VisitorParams } from '../../navigation/routes';
import { useStores } from '../../stores';
import { Column, Text } from '../../ui';
import { AppScreen } from '../common/AppScreen';
import { FormFooter } from '../common/FormFooter';
import { EmailField, newCredentials, PASSWORD_MIN, PasswordField } from './credentials';

export function CreateAccountScreen({
  navigation,
}: NativeStackScreenProps<VisitorParams, 'CreateAccount'>) {
  const { config, identity, verification } = useStores();
  const password = useRef<TextInput>(null);
  const form = useSchemaForm({
    schema: newCredentials,
    defaults: { email: '', password: '' },
    wording: { email: t('signIn.errors.badEmail') },
    submit: (credentials) =>
      identity
        .signUp(credentials)
        .andTee(() => config.current?.sendsMail && verification.sendLink()),
  });

  return (
    <AppScreen
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label={t('signIn.createAccount')} />}
    >
      <Column gap="sm">
        <Text variant="display" heading={1}>
          {t('signIn.createHeadline')}
        </Text>
        <Text color="muted">{t('signIn.createPitch')}</Text>
      </Column>
      <EmailField
        {...form.text('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.text('password')}
        ref={password}
        hint={t('signIn.passwordHint', { min: PASSWORD_MIN })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </AppScreen>
  );
}
