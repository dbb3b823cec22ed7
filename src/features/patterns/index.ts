import type { ScreenMap } from '@/navigation/routes';

export const patternsScreens = {} satisfies ScreenMap;

export const PatternsScreen = (): null => null;
