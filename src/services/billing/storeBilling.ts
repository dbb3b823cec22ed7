import { Platform } from 'react-native';
import type { BillingService, BillingSession } from './BillingService';
import { createBillingService } from './createBillingService';
import { createExpoIapClient } from './expoIapClient';

export function createStoreBilling(session: BillingSession): BillingService {
  return createBillingService(createExpoIapClient(Platform.OS === 'ios' ? 'apple' : 'google'), session);
}
