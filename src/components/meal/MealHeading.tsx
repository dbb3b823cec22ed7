import type { Meal } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { Column, Row, Text } from '../kit';
import { MealPhoto } from './MealPhoto';

type MealHeadingProps = {
  meal: Pick<Meal, 'title' | 'kind' | 'photoKey'>;
  photoSize: number;
  maxLineCount?: number;
  /** Shown below the title. */
  children?: ReactNode;
};

/** A meal's title beside its photo. Large text puts the photo below, so that no word of the title is split. */
export function MealHeading({ meal, photoSize, maxLineCount, children }: MealHeadingProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const photo = meal.photoKey && <MealPhoto meal={meal} size={photoSize} />;
  return (
    <Row>
      {!isTextLarge && photo}
      <Column gap="xxs" fill>
        <Text variant="heading" role="heading" numberOfLines={maxLineCount} testID="meal-title">
          {meal.title}
        </Text>
        {children}
        {isTextLarge && photo}
      </Column>
    </Row>
  );
}
