import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/kit';

type PaywallLinksProps = { isBusy: boolean; onRestore: () => void };

export function PaywallLinks({ isBusy, onRestore }: PaywallLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="center" gap="none" wrap>
      <Button
        variant="ghost"
        isCompact
        label={t('premium.restore')}
        isDisabled={isBusy}
        onPress={onRestore}
        testID="paywall-restore"
      />
      {(['terms', 'privacy'] as const).map((name) => (
        <Button
          key={name}
          variant="ghost"
          isCompact
          label={t(`premium.${name}`)}
          onPress={() => navigation.navigate('LegalDocument', { name })}
        />
      ))}
    </Row>
  );
}
