import type { PlanId } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, RadioCard, Text } from '@/components/kit';
import type { Offer } from '@/services/billing/BillingService';

type OfferPickerProps = { offers: Offer[]; selectedPlanId: PlanId; onSelect: (planId: PlanId) => void };

/** Returns how much less a year costs than twelve months, rounded down; 0 without both prices. */
function getYearlySavingPercent(offers: Offer[]): number {
  const findPrice = (planId: PlanId): Offer['price'] => offers.find((offer) => offer.planId === planId)?.price ?? null;
  const yearlyPrice = findPrice('premium_yearly');
  const monthlyPrice = findPrice('premium_monthly');
  return yearlyPrice && monthlyPrice ? Math.floor(100 * (1 - yearlyPrice / (12 * monthlyPrice))) : 0;
}

export function OfferPicker({ offers, selectedPlanId, onSelect }: OfferPickerProps): ReactNode {
  const { t } = useTranslation();
  const percent = getYearlySavingPercent(offers);
  const saving = percent > 0 && (
    <Text variant="caption" color="primary" maxFontSizeMultiplier={1.3}>
      {t('premium.saving', { percent })}
    </Text>
  );
  return (
    <Column role="radiogroup" aria-label={t('premium.choosePlan')} gap="sm">
      {offers.map(({ planId, displayPrice }) => (
        <RadioCard
          key={planId}
          title={t(`premium.plans.${planId}.name`)}
          hint={t(`premium.plans.${planId}.price`, { price: displayPrice })}
          trailing={planId === 'premium_yearly' && saving}
          isSelected={planId === selectedPlanId}
          onPress={() => onSelect(planId)}
        />
      ))}
    </Column>
  );
}
