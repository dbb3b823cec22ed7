import type { ScreenMap } from '@/navigation/routes';

export const resultScreens = {} satisfies ScreenMap;
