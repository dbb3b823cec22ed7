import { FREE_HISTORY_DAY_COUNT, FREE_QUOTA_LIMITS, quotaKindSchema, type QuotaKind } from '@gallwise/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text } from '@/components/kit';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useQuota } from '@/hooks/usePlan';
import type { PaywallReason } from '@/navigation/routes';
import { formatQuotaReset } from '../formatQuotaReset';

type PaywallHeadlineProps<Reason = PaywallReason> = { reason: Reason; onTypeMeal: () => void };

function isQuotaKind(reason: PaywallReason): reason is QuotaKind {
  return quotaKindSchema.safeParse(reason).success;
}

function Headline({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs" testID="paywall-reason">
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Column>
  );
}

/** Someone who is about to eat still needs an answer, so a used-up scan quota offers the free way to get one. */
function QuotaHeadline({ reason, onTypeMeal }: PaywallHeadlineProps<QuotaKind>): ReactNode {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const { resetsAt } = useQuota(reason);
  const limit = FREE_QUOTA_LIMITS[reason];
  const nextAllowance =
    resetsAt && t('premium.nextAllowance', { limit, reset: formatQuotaReset(resetsAt, currentTimeMs) });
  return (
    <Column>
      <Headline
        title={t(`premium.reasons.${reason}.title`, { limit })}
        message={[nextAllowance, t(`premium.reasons.${reason}.message`)].filter(Boolean).join(' ')}
      />
      {reason !== 'modifications' && (
        <Button variant="secondary" isCompact icon={Keyboard} label={t('premium.typeInstead')} onPress={onTypeMeal} />
      )}
    </Column>
  );
}

export function PaywallHeadline({ reason, onTypeMeal }: PaywallHeadlineProps): ReactNode {
  const { t } = useTranslation();
  if (isQuotaKind(reason)) return <QuotaHeadline reason={reason} onTypeMeal={onTypeMeal} />;
  return (
    <Headline
      title={t(`premium.reasons.${reason}.title`)}
      message={t(`premium.reasons.${reason}.message`, { dayCount: FREE_HISTORY_DAY_COUNT })}
    />
  );
}
