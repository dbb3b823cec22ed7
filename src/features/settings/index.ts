import type { ScreenMap } from '@/navigation/routes';

export const settingsScreens = {} satisfies ScreenMap;

export const SettingsScreen = (): null => null;
