import type { ScreenMap } from '@/navigation/routes';
import { SavedRecipeScreen } from './screens/SavedRecipeScreen';
import { SavedRecipesScreen } from './screens/SavedRecipesScreen';
import { SwapScreen } from './screens/SwapScreen';

export const swapsScreens = {
  Swap: SwapScreen,
  SavedRecipes: SavedRecipesScreen,
  SavedRecipe: SavedRecipeScreen,
} satisfies ScreenMap;
