import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Column, Notice, PasswordField, Screen, ScreenHeader, Text } from '@/components/kit';
import { i18n } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { AuthError } from '@/services/auth/AuthService';
import { useSession, useSessionState } from '@/stores/hooks';

const formSchema = z.object({ password: z.string().min(1, i18n.t('auth.validation.password')) });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const deleteAccount = useSessionState((state) => state.deleteAccount);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });

  const submitForm = form.handleSubmit(async ({ password }) => {
    setFailureMessage(null);
    try {
      await deleteAccount(password);
    } catch (error) {
      if (!(error instanceof AuthError) || error.code === 'unreachable')
        setFailureMessage(t('settings.deletion.unfinished'));
      else if (error.code === 'invalidCredential')
        form.setError('password', { message: t('settings.deletion.wrongPassword') }, { shouldFocus: true });
      else setFailureMessage(t(`auth.errors.${error.code}`));
    }
  });

  return (
    <Screen
      testID="delete-account-screen"
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      banner={failureMessage && <Notice kind="error" message={failureMessage} />}
      actions={<Button variant="destructive" label={t('settings.deletion.confirm')} onPress={submitForm} />}
    >
      <Column gap="sm">
        <Text variant="headline" role="heading">
          {t('settings.deletion.heading')}
        </Text>
        <Text color="muted">{t('settings.deletion.message')}</Text>
      </Column>
      <Notice
        kind="warning"
        title={t('settings.deletion.billingTitle')}
        message={t('settings.deletion.billingMessage')}
      />
      <PasswordField
        control={form.control}
        name="password"
        hint={t('settings.deletion.passwordHint', { email: user.email })}
        testID="password"
      />
      <Button
        variant="secondary"
        label={t('settings.deletion.exportFirst')}
        onPress={() => navigation.navigate('ExportData')}
      />
    </Screen>
  );
}
