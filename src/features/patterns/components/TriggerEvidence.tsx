import type { EvidenceGrade, MealCounts } from '@gallwise/core';
import type { ReactNode } from 'react';
import { Pill, Row, Text } from '@/components/kit';
import type { Tone } from '@/theme';
import { formatEvidenceGrade, formatMealCounts } from '../formatters';
import { RatioBar } from './RatioBar';

const GRADE_TONES: Record<EvidenceGrade, Tone> = { strong: 'accent', moderate: 'warning', weak: 'neutral' };

/** A trigger's bar, counts and grade. */
export function TriggerEvidence({
  evidenceGrade,
  painfulMealCount,
  mealCount,
}: MealCounts & { evidenceGrade: EvidenceGrade }): ReactNode {
  const counts = { painfulMealCount, mealCount };
  const tone = GRADE_TONES[evidenceGrade];
  return (
    <>
      <RatioBar {...counts} tone={tone} />
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="small">{formatMealCounts(counts)}</Text>
        <Pill tone={tone} label={formatEvidenceGrade({ evidenceGrade, painfulMealCount })} />
      </Row>
    </>
  );
}
