import { createTimestamp, type Entitlement } from '@gallwise/core';
import type { TFunction } from 'i18next';
import Leaf from 'lucide-react-native/icons/leaf';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Pill, Row, Text } from '@/components/kit';
import { formatDate } from '@/locales/formatters';

type PlanCardProps = { entitlement: Entitlement | null; isPremium: boolean };

function describePlan(t: TFunction, { entitlement, isPremium }: PlanCardProps): string {
  if (!entitlement?.expiresAt)
    return t(isPremium ? 'premium.subscription.premiumHint' : 'premium.subscription.freeHint');
  const { subscription, expiresAt } = entitlement;
  const date = formatDate(createTimestamp(Date.parse(expiresAt)));
  if (subscription?.status === 'refunded') return t('premium.subscription.refunded');
  if (!isPremium) return t('premium.subscription.endedOn', { date });
  if (subscription?.status !== 'active') return t('premium.subscription.activeUntil', { date });
  return t(subscription.willRenew ? 'premium.subscription.renewsOn' : 'premium.subscription.endsOn', { date });
}

export function PlanCard({ entitlement, isPremium }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const planId = entitlement?.subscription?.planId;
  return (
    <Card testID="plan-card">
      <Row>
        <IconTile icon={isPremium ? Sparkles : Leaf} size={52} />
        <Column gap="none" fill>
          <Text variant="small" color="muted">
            {t('premium.subscription.currentPlan')}
          </Text>
          <Row gap="sm" wrap>
            <Text variant="headline">{t(isPremium ? 'premium.premium' : 'premium.free')}</Text>
            {isPremium && planId && <Pill tone="primary" label={t(`premium.plans.${planId}.name`)} />}
          </Row>
        </Column>
      </Row>
      <Text color="muted">{describePlan(t, { entitlement, isPremium })}</Text>
    </Card>
  );
}
