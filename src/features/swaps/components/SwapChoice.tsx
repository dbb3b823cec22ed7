import { applySwaps, assessFood, type Food, type ScoredAssessment, type SuggestedSwap } from '@gallwise/core';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row, Switch } from '@/components/kit';
import { formatGrams } from '@/locales/formatters';
import { SwapCard } from './SwapCard';

/** Only the swap of a personal trigger saves less. */
const MIN_SHOWN_FAT_GRAMS = 0.4;

type SwapChoiceProps = {
  food: Food;
  original: ScoredAssessment;
  swap: SuggestedSwap;
  isOn: boolean;
  onChange: (swap: SuggestedSwap, isOn: boolean) => void;
};

function formatAmounts({
  food,
  original,
  swap: { change },
}: SwapChoiceProps): { from: string; to: string } | undefined {
  if (change.kind === 'portion') return undefined;
  const originalGrams =
    change.kind === 'product'
      ? (original.label?.servingGrams ?? 0) * food.portionCount
      : change.indexes.reduce((total, index) => total + (original.ingredients[index]?.eatenGrams ?? 0), 0);
  return {
    from: formatGrams(originalGrams),
    to: change.replacements.map(({ portionGrams = 0 }) => formatGrams(portionGrams * food.portionCount)).join(' + '),
  };
}

/** A suggested swap with its amounts, the fat that it saves and its switch. */
export const SwapChoice = memo(function SwapChoice(props: SwapChoiceProps): ReactNode {
  const { food, original, swap, isOn, onChange } = props;
  const { t } = useTranslation();
  const savedGrams = useMemo(() => {
    const swapped = assessFood(applySwaps(food, [swap]), []);
    return swapped.status === 'scored' ? (original.fatGrams ?? 0) - (swapped.fatGrams ?? 0) : 0;
  }, [food, original, swap]);
  const benefit =
    savedGrams >= MIN_SHOWN_FAT_GRAMS
      ? t('swaps.savedFat', { grams: formatGrams(savedGrams) })
      : t('swaps.avoidsTrigger');
  return (
    <SwapCard swap={swap} amounts={formatAmounts(props)} isOn={isOn}>
      <Row justify="space-between">
        {/* What a smaller portion saves depends on the other switches. */}
        <Pill
          tone={isOn ? 'success' : 'neutral'}
          label={swap.change.kind === 'portion' ? t('swaps.smallerPortion') : benefit}
        />
        <Switch
          accessibilityLabel={t('swaps.switchLabel', { from: swap.from, to: swap.to })}
          isOn={isOn}
          onChange={(value) => onChange(swap, value)}
        />
      </Row>
    </SwapCard>
  );
});
