import type { ScreenMap } from '@/navigation/routes';

export const swapsScreens = {} satisfies ScreenMap;
