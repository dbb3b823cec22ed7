import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Column, Row, Text } from '@/components/kit';
import type { Total } from '../formatters';

const MIN_COLUMN_WIDTH = 116;

export function TotalsCard({ totals }: { totals: Total[] }): ReactNode {
  const minWidth = MIN_COLUMN_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <Card>
      <Row align="flex-start" gap="lg" wrap>
        {totals.map(({ id, label, value, detail }) => (
          <Column
            key={id}
            accessible
            gap="none"
            style={{ flexGrow: 1, flexBasis: '40%', minWidth }}
            testID={`total-${id}`}
          >
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
            {detail ? (
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            ) : null}
          </Column>
        ))}
      </Row>
    </Card>
  );
}
