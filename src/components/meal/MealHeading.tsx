import type { Meal } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { Column, Row, Text } from '../kit';
import { MealPhoto } from './MealPhoto';

type MealHeadingProps = {
  meal: Pick<Meal, 'title' | 'kind' | 'photoKey'>;
  /** Keeps the score below in view: truncates a long title, and omits the photo with large text. */
  isCompact?: boolean;
  /** Shown below the title. */
  children?: ReactNode;
};

/** A meal's title beside its photo. Large text puts the photo below, so that no word of the title is split. */
export function MealHeading({ meal, isCompact, children }: MealHeadingProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const photo = meal.photoKey && <MealPhoto meal={meal} size={isCompact ? 72 : 96} />;
  return (
    <Row>
      {!isTextLarge && photo}
      <Column gap="xxs" fill>
        <Text variant="heading" role="heading" numberOfLines={isCompact ? 3 : undefined} testID="meal-title">
          {meal.title}
        </Text>
        {children}
        {isTextLarge && !isCompact && photo}
      </Column>
    </Row>
  );
}
