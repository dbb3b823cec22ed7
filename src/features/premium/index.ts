import type { ScreenMap } from '@/navigation/routes';

export const premiumScreens = {} satisfies ScreenMap;
