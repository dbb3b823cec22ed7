import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text } from '@/components/kit';
import { useDiary } from '@/stores/hooks';

/** Names where a product's data came from, and offers to replace it with the package's own label. */
export function ProductSource({ barcode, name }: { barcode: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnLabel = useDiary((state) => state.products.some((product) => product.barcode === barcode));
  return (
    <Column gap="xs">
      <Button
        variant="ghost"
        isCompact
        label={t('result.scanLabel')}
        onPress={() => navigation.navigate('LabelScan', { barcode, name })}
      />
      <Text variant="caption" color="muted" align="center">
        {t(isOwnLabel ? 'result.ownLabel' : 'result.catalogCredit')}
      </Text>
    </Column>
  );
}
