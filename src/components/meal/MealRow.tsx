import type { ReactNode } from 'react';
import type { Meal } from '@gallwise/core';
import { ListRow } from '../kit';
import { MealPhoto } from './MealPhoto';
import { ScoreBadge } from './ScoreBadge';

type MealRowProps = {
  meal: Pick<Meal, 'title' | 'kind' | 'photoKey' | 'score' | 'band'>;
  hint: string;
  onPress: () => void;
  /** Shown below the hint. */
  children?: ReactNode;
};

export function MealRow({ meal, hint, onPress, children }: MealRowProps): ReactNode {
  return (
    <ListRow
      title={meal.title}
      hint={hint}
      leading={<MealPhoto meal={meal} />}
      trailing={<ScoreBadge score={meal.score} band={meal.band} />}
      onPress={onPress}
      testID="meal-row"
    >
      {children}
    </ListRow>
  );
}
