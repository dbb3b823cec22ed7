import { createFoodFromProduct, getFatLimitedPortionGrams, type Product, type ScoredAssessment } from '@gallwise/core';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, Text } from '@/components/kit';
import { ScoreBadge } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import { useOpenMealResult } from '@/hooks/useOpenMealResult';
import { formatGrams } from '@/locales/formatters';

/** Nobody needs a limit above this. */
const MAX_SHOWN_LIMIT_GRAMS = 500;

function AlternativeRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const openMealResult = useOpenMealResult();
  const food = useMemo(() => createFoodFromProduct(product), [product]);
  const assessment = useAssessment(food);
  const scored = assessment?.status === 'scored' ? assessment : null;
  return (
    <ListRow
      title={product.name}
      hint={t('assessment.label.fatPer100g', { grams: formatGrams(product.fatPer100g ?? 0) })}
      trailing={<ScoreBadge score={scored?.score ?? null} band={scored?.band ?? null} />}
      onPress={() => openMealResult({ kind: 'barcode', barcode: product.barcode, food })}
      testID="alternative"
    />
  );
}

type ProductOptionsProps = { original: ScoredAssessment; alternatives?: readonly Product[] };

/** What a shopper can do about a packaged food: buy a lighter one, or eat less. Renders nothing for a meal. */
export function ProductOptions({ original, alternatives = [] }: ProductOptionsProps): ReactNode {
  const { t } = useTranslation();
  const limitGrams = getFatLimitedPortionGrams(original.label?.fatPer100g ?? 0) ?? Infinity;
  const portionSentences = [
    t('swaps.product.portionHint'),
    original.isFatEstimated && t('swaps.product.portionEstimated'),
    original.ingredients.some(({ flagSource }) => flagSource === 'personal') && t('swaps.product.portionTrigger'),
  ];
  return (
    <>
      {alternatives.length > 0 && (
        <Section title={t('swaps.product.alternatives')} hint={t('swaps.product.alternativesHint')}>
          <ListGroup>
            {alternatives.map((product) => (
              <AlternativeRow key={product.barcode} product={product} />
            ))}
          </ListGroup>
          <Text variant="caption" color="muted">
            {t('result.catalogCredit')}
          </Text>
        </Section>
      )}
      {limitGrams <= MAX_SHOWN_LIMIT_GRAMS && (
        <Section title={t(alternatives.length > 0 ? 'swaps.product.portion' : 'swaps.product.onlyPortion')}>
          <ListGroup>
            <ListRow
              icon={Scale}
              title={t('swaps.product.portionLimit', { grams: formatGrams(limitGrams) })}
              hint={portionSentences.filter(Boolean).join(' ')}
              testID="portion-limit"
            />
          </ListGroup>
        </Section>
      )}
    </>
  );
}
