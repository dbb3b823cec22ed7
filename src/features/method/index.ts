import type { ScreenMap } from '@/navigation/routes';
import { ScoreMethodScreen } from './screens/ScoreMethodScreen';

export const methodScreens = { ScoreMethod: ScoreMethodScreen } satisfies ScreenMap;
