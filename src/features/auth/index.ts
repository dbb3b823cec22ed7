import type { ScreenMap } from '@/navigation/routes';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const authScreens = { Welcome: WelcomeScreen, ResetPassword: ResetPasswordScreen } satisfies ScreenMap;
