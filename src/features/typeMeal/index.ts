import type { ScreenMap } from '@/navigation/routes';
import { TypeMealScreen } from './screens/TypeMealScreen';

export const typeMealScreens = { TypeMeal: TypeMealScreen } satisfies ScreenMap;
