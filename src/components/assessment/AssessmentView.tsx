import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiary } from '@/stores/hooks';
import { Column, Notice } from '../kit';
import { DisclaimerFooter } from '../meal';
import { IngredientList } from './IngredientList';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreSummary, type AssessmentProps } from './ScoreSummary';
import { SuspectNotice } from './SuspectNotice';

/** A score with its reasons. `children` appear above the disclaimer. */
export function AssessmentView({ children, ...props }: AssessmentProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isHistoryPartial = useDiary((state) => state.syncStatus.restoreProgress !== null);
  return (
    <Column gap="section">
      {isHistoryPartial && <Notice kind="warning" message={t('assessment.partialHistory')} />}
      <SuspectNotice ingredients={props.assessment.ingredients} />
      <ScoreSummary {...props} />
      <IngredientList {...props} />
      {props.assessment.status === 'scored' && <ScoreBreakdown assessment={props.assessment} />}
      {children}
      <DisclaimerFooter />
    </Column>
  );
}
