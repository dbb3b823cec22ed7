import type { ScreenMap } from '@/navigation/routes';

export const typeMealScreens = {} satisfies ScreenMap;
