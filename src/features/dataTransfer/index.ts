import type { ScreenMap } from '@/navigation/routes';

export const dataTransferScreens = {} satisfies ScreenMap;
