import type { ScreenMap } from '@/navigation/routes';

export const methodScreens = {} satisfies ScreenMap;
