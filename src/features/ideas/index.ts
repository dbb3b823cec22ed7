import type { ScreenMap } from '@/navigation/routes';

export const ideasScreens = {} satisfies ScreenMap;
