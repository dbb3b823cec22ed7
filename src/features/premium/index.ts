import type { ScreenMap } from '@/navigation/routes';
import { PaywallScreen } from './screens/PaywallScreen';
import { SubscriptionScreen } from './screens/SubscriptionScreen';

export const premiumScreens = { Paywall: PaywallScreen, Subscription: SubscriptionScreen } satisfies ScreenMap;
