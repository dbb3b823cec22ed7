import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, CheckboxRow, Column, FormTextField, Notice, PasswordField, SegmentedControl } from '@/components/kit';
import { getAuthFailureCode, type AuthFailureCode, type Credentials } from '@/services/auth/AuthService';
import { useServices } from '@/stores/hooks';
import { credentialSchemas, EMAIL_INPUT_PROPS, MIN_PASSWORD_LENGTH, type AuthMode } from '../credentialSchemas';

const MODES: AuthMode[] = ['signIn', 'createAccount'];

export function CredentialsForm(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);
  const [failureCode, setFailureCode] = useState<AuthFailureCode | null>(null);
  const form = useForm({
    resolver: zodResolver(credentialSchemas[mode]),
    defaultValues: { email: '', password: '' },
    mode: 'onTouched',
  });

  async function authenticateUser(action: AuthMode, credentials: Credentials): Promise<void> {
    if (!isDisclaimerAccepted) return;
    await auth[action](credentials).catch((error: unknown) => setFailureCode(getAuthFailureCode(error)));
  }

  const submitForm = form.handleSubmit((credentials) => {
    setFailureCode(null);
    return authenticateUser(mode, credentials);
  });

  function changeMode(nextMode: AuthMode): void {
    setMode(nextMode);
    setFailureCode(null);
    form.clearErrors();
  }

  async function createAccountInstead(): Promise<void> {
    const { data: credentials, error } = credentialSchemas.createAccount.safeParse(form.getValues());
    if (credentials) return authenticateUser('createAccount', credentials);
    changeMode('createAccount');
    for (const { path, message } of error.issues) form.setError(path[0] as keyof Credentials, { message });
  }

  return (
    <Column gap="lg">
      <SegmentedControl
        accessibilityLabel={t('auth.mode')}
        options={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID="email"
      />
      <PasswordField
        control={form.control}
        name="password"
        hint={mode === 'createAccount' ? t('auth.newPasswordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={mode === 'createAccount' ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
        testID="password"
      />
      <CheckboxRow
        variant="small"
        label={t('auth.acceptDisclaimer')}
        isChecked={isDisclaimerAccepted}
        onChange={setIsDisclaimerAccepted}
        testID="accept-disclaimer"
      />
      {failureCode && (
        <Notice kind="error" message={t(`auth.errors.${failureCode}`)}>
          {failureCode === 'unreachable' && (
            <Button
              variant="secondary"
              isCompact
              label={t('common.retry')}
              isDisabled={!isDisclaimerAccepted}
              onPress={submitForm}
            />
          )}
          {failureCode === 'invalidCredential' && (
            <Button
              variant="secondary"
              isCompact
              label={t('auth.createWithEmail')}
              isDisabled={!isDisclaimerAccepted}
              onPress={createAccountInstead}
            />
          )}
        </Notice>
      )}
      <Column gap="xs">
        <Button
          label={t(`auth.${mode}`)}
          isDisabled={!isDisclaimerAccepted}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
          testID="submit-credentials"
        />
        {mode === 'signIn' && (
          <Button
            variant="ghost"
            isCompact
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </Column>
    </Column>
  );
}
