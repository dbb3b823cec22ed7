import type { ReactNode } from 'react';
import { Column } from '../kit';
import { DisclaimerFooter } from '../meal';
import { IngredientList } from './IngredientList';
import { PartialHistoryNotice } from './PartialHistoryNotice';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreSummary, type AssessmentProps } from './ScoreSummary';
import { SuspectNotice } from './SuspectNotice';

/** A score with its reasons. `children` appear above the disclaimer. */
export function AssessmentView({ children, ...props }: AssessmentProps & { children?: ReactNode }): ReactNode {
  return (
    <Column gap="section">
      <PartialHistoryNotice />
      <SuspectNotice ingredients={props.assessment.ingredients} />
      <ScoreSummary {...props} />
      <IngredientList {...props} />
      {props.assessment.status === 'scored' && <ScoreBreakdown assessment={props.assessment} />}
      {children}
      <DisclaimerFooter />
    </Column>
  );
}
