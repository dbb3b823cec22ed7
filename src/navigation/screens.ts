import { attackScreens } from '@/features/attack';
import { authScreens } from '@/features/auth';
import { dataTransferScreens } from '@/features/dataTransfer';
import { historyScreens } from '@/features/history';
import { ideasScreens } from '@/features/ideas';
import { methodScreens } from '@/features/method';
import { patternsScreens } from '@/features/patterns';
import { premiumScreens } from '@/features/premium';
import { resultScreens } from '@/features/result';
import { scanScreens } from '@/features/scan';
import { settingsScreens } from '@/features/settings';
import { swapsScreens } from '@/features/swaps';
import { typeMealScreens } from '@/features/typeMeal';
import { MainScreen } from './MainScreen';
import type { ScreenMap } from './routes';

export const screens: Required<ScreenMap> = {
  Main: MainScreen,
  ...attackScreens,
  ...authScreens,
  ...dataTransferScreens,
  ...historyScreens,
  ...ideasScreens,
  ...methodScreens,
  ...patternsScreens,
  ...premiumScreens,
  ...resultScreens,
  ...scanScreens,
  ...settingsScreens,
  ...swapsScreens,
  ...typeMealScreens,
};
