import type { Assessment } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '@/components/kit';

type ResultActionsProps = {
  assessment: Assessment;
  onEat: () => void;
  onMakeSafer: () => void;
  onSaveForLater: () => Promise<void>;
  onDiscard: () => void;
};

export function ResultActions({
  assessment,
  onEat,
  onMakeSafer,
  onSaveForLater,
  onDiscard,
}: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const canImprove = assessment.status === 'scored' && assessment.score < 100;
  const isSwapAdvised = canImprove && assessment.band !== 'safe';
  return (
    <Column gap="xxs">
      <Row gap="sm" wrap>
        <Button fill variant={isSwapAdvised ? 'secondary' : 'primary'} label={t('result.ate')} onPress={onEat} />
        {canImprove && (
          <Button
            fill
            variant={isSwapAdvised ? 'primary' : 'secondary'}
            label={t('result.makeSafer')}
            onPress={onMakeSafer}
          />
        )}
      </Row>
      <Row gap="none">
        <Button fill isCompact variant="ghost" label={t('result.saveForLater')} onPress={onSaveForLater} />
        <Button
          fill
          isCompact
          variant="ghost"
          label={t('common.discard')}
          onPress={onDiscard}
          style={{ flexShrink: 0 }}
        />
      </Row>
    </Column>
  );
}
