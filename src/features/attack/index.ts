import type { ScreenMap } from '@/navigation/routes';
import { GetHelpScreen } from './screens/GetHelpScreen';
import { LogAttackScreen } from './screens/LogAttackScreen';

export const attackScreens = { GetHelp: GetHelpScreen, LogAttack: LogAttackScreen } satisfies ScreenMap;
