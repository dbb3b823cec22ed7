import type { ScreenMap } from '@/navigation/routes';
import { MealResultScreen } from './screens/MealResultScreen';

export const resultScreens = { MealResult: MealResultScreen } satisfies ScreenMap;
