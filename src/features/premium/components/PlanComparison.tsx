import { FREE_HISTORY_DAY_COUNT, FREE_QUOTA_LIMITS, FREE_RANKING_ROW_COUNT } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, ListGroup, Row, Text } from '@/components/kit';
import { createStyles } from '@/theme';

const FREE_LIMITS = {
  ...FREE_QUOTA_LIMITS,
  history: FREE_HISTORY_DAY_COUNT,
  ranking: FREE_RANKING_ROW_COUNT,
  tools: 0,
  report: FREE_HISTORY_DAY_COUNT,
};
const FEATURE_NAMES = Object.keys(FREE_LIMITS) as (keyof typeof FREE_LIMITS)[];

/** Above this font scale, three columns would break words, so the name gets its own line. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

type ComparisonRowProps = { name: string; free: string; premium: string; isHeader?: boolean };

function ComparisonRow({ name, free, premium, isHeader }: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <Row
      accessible
      role={isHeader ? 'heading' : 'group'}
      aria-label={isHeader ? name : t('premium.comparison.rowLabel', { name, free, premium })}
      gap="xs"
      wrap={isStacked}
      style={styles.row}
    >
      <Text variant={isHeader ? 'label' : 'small'} style={isStacked ? styles.stackedName : styles.name}>
        {name}
      </Text>
      <Text variant={isHeader ? 'label' : 'small'} color="muted" style={styles.value}>
        {free}
      </Text>
      <Text variant="label" color="primary" align="right" style={styles.value}>
        {premium}
      </Text>
    </Row>
  );
}

export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <ListGroup testID="plan-comparison">
        <ComparisonRow
          isHeader
          name={t('premium.comparison.title')}
          free={t('premium.free')}
          premium={t('premium.premium')}
        />
        {FEATURE_NAMES.map((feature) => (
          <ComparisonRow
            key={feature}
            name={t(`premium.comparison.${feature}.name`)}
            free={t(`premium.comparison.${feature}.free`, { limit: FREE_LIMITS[feature] })}
            premium={t(`premium.comparison.${feature}.premium`)}
          />
        ))}
      </ListGroup>
      <Text variant="small" color="muted">
        {t('premium.comparison.alwaysFree')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
  name: { flex: 1.4 },
  stackedName: { width: '100%' },
  value: { flex: 1 },
}));
