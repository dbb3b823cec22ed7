import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../kit';

/** Ends every screen that shows a score or a pattern. */
export function DisclaimerFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" align="center" testID="disclaimer-footer">
      {t('common.disclaimer')}
    </Text>
  );
}
