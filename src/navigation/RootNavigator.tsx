import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTheme } from '@/theme';
import type { RouteParams } from './routes';
import { screens } from './screens';

type RouteName = keyof RouteParams;

const Stack = createNativeStackNavigator<RouteParams>();

const AUTH_ROUTES: RouteName[] = ['Welcome', 'ResetPassword'];
const SIGNED_OUT_ROUTES: RouteName[] = [...AUTH_ROUTES, 'GetHelp', 'LegalDocument'];
const SIGNED_IN_ROUTES = (Object.keys(screens) as RouteName[]).filter((name) => !AUTH_ROUTES.includes(name));
/** These slide up but are not native modals, which would cover the app's dialog and toast on iOS. */
const MODAL_ROUTES: RouteName[] = ['Paywall', 'LogAttack', 'MedicalCard'];

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(isSignedIn ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screens[name] as ComponentType}
            options={{ animation: MODAL_ROUTES.includes(name) ? 'slide_from_bottom' : 'default' }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
