import { createTimestamp, type Meal } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, ProgressBar, Row, Text, Touchable } from '@/components/kit';
import { useQuota } from '@/hooks/usePlan';
import { useStartScan } from '@/hooks/useStartScan';
import { formatGrams, formatTime } from '@/locales/formatters';
import { createStyles } from '@/theme';

export function HeroCard({ todaysMeals }: { todaysMeals: readonly Meal[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { startPhotoScan, startBarcodeScan } = useStartScan();
  const { usedCount, limit, isExhausted, resetsAt } = useQuota('photoScans');
  const usageText = limit === null ? t('home.scansUnlimited') : t('home.scansUsed', { usedCount, limit });
  const fatGramsToday = todaysMeals.reduce((total, { fatGrams }) => total + (fatGrams ?? 0), 0);
  const isFatComplete = todaysMeals.every(({ fatGrams }) => fatGrams !== null);
  const fatKey = isFatComplete ? 'fatToday' : fatGramsToday > 0 ? 'partialFatToday' : 'unknownFatToday';
  const actions = [
    { name: 'photo', icon: Camera, onPress: startPhotoScan },
    { name: 'barcode', icon: ScanBarcode, onPress: startBarcodeScan },
    { name: 'type', icon: PencilLine, onPress: () => navigation.navigate('TypeMeal') },
  ] as const;

  return (
    <Card gap="lg">
      <Column gap="sm">
        <Text variant="headline" role="heading">
          {t('home.heroTitle')}
        </Text>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="small" color="muted">
            {usageText}
          </Text>
          <Text variant="label" testID="fat-today">
            {t(`home.${fatKey}`, { grams: formatGrams(fatGramsToday) })}
          </Text>
        </Row>
        {limit !== null && (
          <ProgressBar
            accessibilityLabel={usageText}
            fraction={usedCount / limit}
            tone={isExhausted ? 'accent' : 'primary'}
          />
        )}
        {isExhausted && resetsAt && (
          <Text variant="caption" color="muted">
            {t('home.scansReset', { time: formatTime(createTimestamp(Date.parse(resetsAt))) })}
          </Text>
        )}
      </Column>
      <Row gap="sm" align="stretch" wrap>
        {actions.map(({ name, icon, onPress }) => {
          const color = name === 'photo' ? 'onSolid' : 'primary';
          return (
            <Touchable
              key={name}
              role="button"
              onPress={onPress}
              style={[styles.action, name === 'photo' && styles.mainAction]}
              testID={`home-${name}`}
            >
              <Icon icon={icon} size={26} color={color} />
              <Text variant="label" color={color} align="center">
                {t(`home.actions.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ tones, radius, spacing }) => ({
  action: {
    flexGrow: 1,
    minWidth: 86,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: tones.primary.surface,
  },
  mainAction: { backgroundColor: tones.primary.solid },
}));
