import { capitalizeFirstLetter, type ScoreCap, type ScoredAssessment } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimal, formatGrams, formatWeight } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import { Button, Card, Column, Row, Section, Text } from '../kit';

function formatCap(cap: ScoreCap, isFatEstimated: boolean): string {
  switch (cap.kind) {
    case 'portionFat':
      return i18n.t(`assessment.breakdown.caps.${isFatEstimated ? 'estimatedPortionFat' : cap.kind}`, {
        grams: formatGrams(cap.fatGrams),
      });
    case 'highFatProduct':
      return i18n.t(`assessment.breakdown.caps.${isFatEstimated ? 'estimatedHighFatProduct' : cap.kind}`, {
        grams: formatGrams(cap.fatPer100g),
      });
    case 'missingIngredients':
      return i18n.t('assessment.breakdown.caps.missingIngredients');
    default:
      return i18n.t(`assessment.breakdown.caps.${cap.kind}`, { name: cap.name });
  }
}

function BreakdownLine({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string | number;
  isTotal?: boolean;
}): ReactNode {
  return (
    <Row accessible align="flex-start">
      <Column fill>
        <Text variant={isTotal ? 'bodyStrong' : 'small'}>{label}</Text>
      </Column>
      <Text variant={isTotal ? 'bodyStrong' : 'label'} align="right" style={{ maxWidth: '40%' }}>
        {value}
      </Text>
    </Row>
  );
}

export function ScoreBreakdown({ assessment }: { assessment: ScoredAssessment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deductions, caps, formulaScore, score, isFatEstimated } = assessment;
  return (
    <Section title={t('assessment.breakdown.title')} testID="score-breakdown">
      <Card gap="sm">
        <BreakdownLine label={t('assessment.breakdown.start')} value={100} />
        {deductions.map((deduction, index) => {
          const name = capitalizeFirstLetter(deduction.name);
          return (
            <Fragment key={index}>
              <BreakdownLine
                label={t('assessment.breakdown.trigger', { name, weight: formatWeight(deduction.weight) })}
                value={`−${formatDecimal(deduction.triggerPoints)}`}
              />
              {deduction.highFatPoints > 0 && (
                <BreakdownLine
                  label={t('assessment.breakdown.highFat', { name })}
                  value={`−${deduction.highFatPoints}`}
                />
              )}
            </Fragment>
          );
        })}
        {caps.length > 0 && deductions.length > 0 && (
          <BreakdownLine label={t('assessment.breakdown.formula')} value={formulaScore} />
        )}
        {caps.map((cap) => (
          <BreakdownLine
            key={cap.kind}
            label={formatCap(cap, isFatEstimated)}
            value={t('assessment.breakdown.limit', { score: cap.maxScore })}
          />
        ))}
        <BreakdownLine label={t('assessment.breakdown.score')} value={score} isTotal />
        <Button
          variant="ghost"
          isCompact
          label={t('assessment.breakdown.method')}
          onPress={() => navigation.navigate('ScoreMethod')}
        />
      </Card>
    </Section>
  );
}
