import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';
import type * as PlatformServices from '@/nativeServices';
import { createFirebaseAuthService } from '@/services/auth/firebaseAuth';
import type { Services } from '@/services/Services';
import { browserStorage } from './browser/browserStorage';
import { currentStack } from './currentStack';
import { createFakeBilling } from './fakeBilling';

function loadPlatformServices(): typeof PlatformServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser evaluates them.
  const services: unknown = Platform.OS === 'web' ? require('./browser') : require('@/nativeServices');
  return services as typeof PlatformServices;
}

export function createDevelopmentServices(): Services {
  const { authPersistence, deviceServices } = loadPlatformServices();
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
