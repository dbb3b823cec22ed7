import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';
import type * as PlatformModule from '@/nativeServices';
import { createFirebaseAuthService } from '@/services/auth/firebaseAuth';
import type { Services } from '@/services/Services';
import { browserStorage } from './browser/browserStorage';
import { currentStack } from './currentStack';
import { createFakeBilling } from './fakeBilling';

function loadPlatformModule(): typeof PlatformModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser evaluates them.
  const platformModule: unknown = Platform.OS === 'web' ? require('./browser') : require('@/nativeServices');
  return platformModule as typeof PlatformModule;
}

export function createDevelopmentServices(): Services {
  const { authPersistence, ...deviceServices } = loadPlatformModule().createPlatformServices();
  const auth = initializeAuth(initializeApp({ apiKey: 'demo', projectId: currentStack.projectId }), {
    persistence: authPersistence,
  });
  connectAuthEmulator(auth, currentStack.authUrl, { disableWarnings: true });
  return {
    ...deviceServices,
    auth: createFirebaseAuthService(auth),
    crashReporter: { reportError: (error) => console.error(error) },
    createBilling: createFakeBilling,
    functionsUrl: currentStack.functionsUrl,
    storage: Platform.OS === 'web' ? browserStorage : AsyncStorage,
    supportEmail: 'support@gallwise.test',
  };
}
