import type { ReactNode } from 'react';
import { Notice } from '@/components/kit';
import type { ModelAnswer } from '../../controls';
import { OptionChips } from './OptionChips';
import { useFakeControls } from './useFakeControls';

const ANSWER_LABELS: Record<ModelAnswer, string> = {
  fettuccineAlfredo: 'Fettuccine alfredo',
  grilledChicken: 'Grilled chicken',
  shrimpAndRice: 'Shrimp and rice',
  fishAndChips: 'Fish and chips',
  unfamiliarDish: 'Unfamiliar dish',
  nonFood: 'Not food',
  error: 'Error',
  slow: 'Timeout',
};

export function ModelSection(): ReactNode {
  const { state, updateFakes } = useFakeControls();
  if (state?.isModelFake === false) {
    return <Notice kind="info" title="Model" message="Photos go to the model at MODEL_BASE_URL." />;
  }
  return (
    <OptionChips
      title="Model answer"
      hint="The fake model ignores the photo. Set MODEL_BASE_URL and MODEL_NAME to use a real one."
      labels={ANSWER_LABELS}
      value={state?.modelAnswer}
      onChange={(modelAnswer) => updateFakes({ modelAnswer })}
    />
  );
}
