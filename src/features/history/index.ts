import type { ScreenMap } from '@/navigation/routes';

export const historyScreens = {} satisfies ScreenMap;

export const HistoryScreen = (): null => null;
