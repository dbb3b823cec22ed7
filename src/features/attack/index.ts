import type { ScreenMap } from '@/navigation/routes';

export const attackScreens = {} satisfies ScreenMap;
