export const BillingSection = (): null => null;
