import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FormTextField, Screen, ScreenHeader, Text } from '@/components/kit';
import type { ScreenProps } from '@/navigation/routes';
import { getAuthFailureCode } from '@/services/auth/AuthService';
import { useServices } from '@/stores/hooks';
import { EMAIL_INPUT_PROPS, emailFormSchema } from '../credentialSchemas';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params.email },
    mode: 'onTouched',
  });

  const sendResetLink = form.handleSubmit(async ({ email }) => {
    const failureCode = await auth.sendPasswordReset(email).then(() => null, getAuthFailureCode);
    // An unknown address gets the same answer as a known one, so the form reveals no account.
    if (failureCode === null || failureCode === 'invalidCredential') return setRecipient(email);
    form.setError('email', {
      message: t(failureCode === 'unreachable' ? 'auth.reset.unreachable' : `auth.errors.${failureCode}`),
    });
  });

  return (
    <Screen
      testID="reset-password-screen"
      header={<ScreenHeader title={t('auth.reset.title')} />}
      actions={
        recipient ? (
          <Button label={t('auth.reset.backToSignIn')} onPress={() => navigation.goBack()} />
        ) : (
          <Button label={t('auth.reset.send')} isLoading={form.formState.isSubmitting} onPress={sendResetLink} />
        )
      }
    >
      {recipient ? (
        <EmptyState
          icon={MailCheck}
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipient })}
        />
      ) : (
        <>
          <Text color="muted">{t('auth.reset.intro')}</Text>
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            {...EMAIL_INPUT_PROPS}
            onSubmitEditing={() => void sendResetLink()}
            testID="reset-email"
          />
        </>
      )}
    </Screen>
  );
}
