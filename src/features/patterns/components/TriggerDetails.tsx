import { capitalizeFirstLetter, type TriggerRow, type TriggerRowFood } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Notice, Section, Text } from '@/components/kit';
import { useTriggerActions } from '@/hooks/useTriggerActions';
import { formatEvidenceGap, formatFoodNames, formatWeights } from '../formatters';
import { TriggerEvidence } from './TriggerEvidence';

/** The evidence of a ranking row in words, and the effect of each of its foods on scores. */
export function TriggerDetails({
  foods,
  gap,
  evidenceGrade,
  painfulMealCount,
  mealCount,
}: Omit<TriggerRow, 'meals'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { declareTrigger, dismissTrigger } = useTriggerActions();
  const isGroup = foods.length > 1;
  const nextSteps = [gap && formatEvidenceGap(gap, 'nextStep'), isGroup && t('patterns.together.nextStep')].filter(
    Boolean,
  );

  async function dismissFood({ name, declaredWeight }: TriggerRowFood): Promise<void> {
    if (!(await dismissTrigger(name))) return;
    if (!isGroup && declaredWeight === null && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Card testID="trigger-evidence">
        <Text variant="heading" role="heading">
          {formatFoodNames(foods)}
        </Text>
        <TriggerEvidence {...{ evidenceGrade, painfulMealCount, mealCount }} />
        <Text>
          {gap
            ? formatEvidenceGap(gap, 'reason')
            : t(`patterns.explanations.${evidenceGrade === 'strong' ? 'strong' : 'moderate'}`)}
          {isGroup && ` ${t('patterns.together.reason')}`}
        </Text>
      </Card>
      {nextSteps.length > 0 && (
        <Notice
          kind="info"
          title={t('patterns.trigger.nextStepTitle')}
          message={[...nextSteps, t('patterns.trigger.neverTest')].join(' ')}
          testID="next-step"
        />
      )}
      <Section title={t('patterns.trigger.scoreTitle')}>
        {foods.map((food) => {
          const { name, learnedWeight, declaredWeight } = food;
          const kind =
            learnedWeight === null
              ? declaredWeight === null
                ? 'suspect'
                : 'declared'
              : declaredWeight === null
                ? 'learned'
                : 'both';
          return (
            <Card key={name}>
              <Column gap="xxs">
                {isGroup && <Text variant="bodyStrong">{capitalizeFirstLetter(name)}</Text>}
                <Text variant="label">{formatWeights([food]).join('\n')}</Text>
                <Text variant="small" color="muted">
                  {t(`patterns.trigger.effects.${kind}`)}
                </Text>
              </Column>
              {learnedWeight !== null && (
                <Button
                  label={t('patterns.trigger.dismiss', { name })}
                  variant="secondary"
                  isCompact
                  onPress={() => dismissFood(food)}
                />
              )}
              {declaredWeight !== null && (
                <Button
                  label={t('patterns.trigger.edit')}
                  variant="secondary"
                  isCompact
                  onPress={() => navigation.navigate('TriggerEditor')}
                />
              )}
              {kind === 'suspect' && (
                <Button
                  label={t('patterns.trigger.declare', { name })}
                  variant="secondary"
                  isCompact
                  onPress={() => declareTrigger(name)}
                />
              )}
            </Card>
          );
        })}
      </Section>
    </>
  );
}
