import type { ScreenMap } from '@/navigation/routes';
import { ReportScreen } from './screens/ReportScreen';
import { TriggerMealsScreen } from './screens/TriggerMealsScreen';

export const patternsScreens = { Report: ReportScreen, TriggerMeals: TriggerMealsScreen } satisfies ScreenMap;

export { PatternsScreen } from './screens/PatternsScreen';
