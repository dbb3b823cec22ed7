import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { DialogProvider, ToastProvider } from '@/components/kit';
import { i18n } from '@/locales/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { AppContext, SessionContext, usePreferences, useServices, useSessionState } from '@/stores/hooks';
import { createPreferenceStore } from '@/stores/preferenceStore';
import { createSessionStore } from '@/stores/sessionStore';
import { ThemeContext, themes } from '@/theme';

function AppContent({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const { session, isLoaded: isSessionLoaded } = useSessionState((state) => state);
  const { appearance, isLoaded: arePreferencesLoaded } = usePreferences((state) => state);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const isReady = (areFontsLoaded || fontError !== null) && isSessionLoaded && arePreferencesLoaded;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') session?.refresh();
      // Timers stop in the background, and the system may end the app there.
      if (appState === 'background') void session?.deletionStore.getState().flushDeletions();
    });
    return () => subscription.remove();
  }, [session]);

  if (!isReady) return null;
  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {/* The key discards every screen, dialog and toast of the previous account. */}
      <SessionContext key={session?.user.id} value={session}>
        <ErrorBoundary onError={crashReporter.reportError}>
          <ToastProvider>
            <DialogProvider>
              <RootNavigator isSignedIn={session !== null} />
              {children}
            </DialogProvider>
          </ToastProvider>
        </ErrorBoundary>
      </SessionContext>
    </ThemeContext>
  );
}

/** Returns the root component. Its `children` are drawn above the screens, inside the app's providers. */
export function createApp(services: Services): ComponentType<PropsWithChildren> {
  void SplashScreen.preventAutoHideAsync();
  const appContext = {
    services,
    sessionStore: createSessionStore(services),
    preferenceStore: createPreferenceStore(services),
  };

  return function App({ children }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <AppContext value={appContext}>
              <AppContent>{children}</AppContent>
            </AppContext>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
