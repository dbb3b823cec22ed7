import { quotaKindSchema, type Entitlement, type QuotaUsage, type Usage } from '../schemas';

type AccountStatus = { usage: Usage | null; entitlement: Entitlement | null };

function selectLaterUsage(known: QuotaUsage, received: QuotaUsage): QuotaUsage {
  return known.period === received.period && known.usedCount > received.usedCount ? known : received;
}

function mergeUsage(known: Usage | null, received: Usage | undefined): Usage | null {
  if (!known || !received) return received ?? known;
  const entries = quotaKindSchema.options.map((kind) => [kind, selectLaterUsage(known[kind], received[kind])]);
  return Object.fromEntries(entries) as Usage;
}

function selectLaterEntitlement(known: Entitlement | null, received: Entitlement | undefined): Entitlement | null {
  if (!known || !received) return received ?? known;
  return known.premium && Date.parse(known.checkedAt) > Date.parse(received.checkedAt) ? known : received;
}

/** Replies can arrive out of order. An older one must not lower a count or undo a purchase. */
export function mergeAccountStatus(
  known: AccountStatus,
  received: { usage?: Usage; entitlement?: Entitlement },
): AccountStatus {
  return {
    usage: mergeUsage(known.usage, received.usage),
    entitlement: selectLaterEntitlement(known.entitlement, received.entitlement),
  };
}
