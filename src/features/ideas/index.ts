import type { ScreenMap } from '@/navigation/routes';
import { MealIdeasScreen } from './screens/MealIdeasScreen';

export const ideasScreens = { MealIdeas: MealIdeasScreen } satisfies ScreenMap;
