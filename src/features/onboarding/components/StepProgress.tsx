import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/kit';
import { createStyles } from '@/theme';

type StepProgressProps = { stepIndex: number; stepCount: number; trailing: ReactNode };

export function StepProgress({ stepIndex, stepCount, trailing }: StepProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.container}>
      <Row justify="space-between" gap="none" wrap>
        <Text variant="label" color="muted">
          {t('onboarding.progress', { step: stepIndex + 1, stepCount })}
        </Text>
        {trailing}
      </Row>
      <Row gap="sm">
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones, radius, spacing }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  segment: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  reached: { backgroundColor: tones.primary.solid },
}));
