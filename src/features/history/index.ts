import type { ScreenMap } from '@/navigation/routes';
import { EatAgainScreen } from './screens/EatAgainScreen';
import { EditMealScreen } from './screens/EditMealScreen';
import { MealDetailScreen } from './screens/MealDetailScreen';

export { HistoryScreen } from './screens/HistoryScreen';

export const historyScreens = {
  EatAgain: EatAgainScreen,
  EditMeal: EditMealScreen,
  MealDetail: MealDetailScreen,
} satisfies ScreenMap;
