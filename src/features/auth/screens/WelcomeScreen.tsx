import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark, Button, Column, Notice, Row, Screen, Text } from '@/components/kit';
import type { ScreenProps } from '@/navigation/routes';
import { useSessionState } from '@/stores/hooks';
import { createStyles } from '@/theme';
import { CredentialsForm } from '../components/CredentialsForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const endReason = useSessionState((state) => state.endReason);
  return (
    <Screen testID="welcome-screen">
      <Column align="center" justify="flex-end" style={styles.brand}>
        <Row justify="center" wrap>
          <BrandMark size={52} />
          <Text variant="display" role="heading">
            {t('common.appName')}
          </Text>
        </Row>
        <Text color="muted" align="center">
          {t('auth.purpose')}
        </Text>
      </Column>
      {(endReason === 'expired' || endReason === 'deleted') && (
        <Notice kind="info" message={t(`auth.sessionEnd.${endReason}`)} />
      )}
      <CredentialsForm />
      <Column gap="xs" justify="flex-end" style={styles.footer}>
        <Button
          variant="secondary"
          isCompact
          icon={LifeBuoy}
          label={t('common.whenToGetHelp')}
          onPress={() => navigation.navigate('GetHelp')}
        />
        <Row gap="none" justify="center" wrap>
          {(['terms', 'privacy'] as const).map((name) => (
            <Button
              key={name}
              variant="ghost"
              isCompact
              label={t(`legal.${name}.title`)}
              onPress={() => navigation.navigate('LegalDocument', { name })}
            />
          ))}
        </Row>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  brand: { flexGrow: 1 },
  // The margin keeps "When to get help" in view on a 640-point screen.
  footer: { flexGrow: 1, marginTop: -spacing.lg },
}));
