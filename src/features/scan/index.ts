import type { ScreenMap } from '@/navigation/routes';

export const scanScreens = {} satisfies ScreenMap;
