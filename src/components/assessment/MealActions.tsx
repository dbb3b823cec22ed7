import type { Assessment } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../kit';

type MealActionsProps = { assessment: Assessment | null; eatLabel: string; onEat: () => void; onMakeSafer: () => void };

/** Eating and "Make it safer". The latter is the filled button for a meal that is scored as caution or risky. */
export function MealActions({ assessment, eatLabel, onEat, onMakeSafer }: MealActionsProps): ReactNode {
  const { t } = useTranslation();
  const canImprove = assessment?.status === 'scored' && assessment.score < 100;
  const isSwapAdvised = canImprove && assessment.band !== 'safe';
  return (
    <Row gap="sm" wrap>
      <Button
        fill
        variant={isSwapAdvised ? 'secondary' : 'primary'}
        label={eatLabel}
        isDisabled={!assessment}
        onPress={onEat}
      />
      {canImprove && (
        <Button
          fill
          variant={isSwapAdvised ? 'primary' : 'secondary'}
          label={t('result.makeSafer')}
          onPress={onMakeSafer}
        />
      )}
    </Row>
  );
}
