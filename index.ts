import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { createApp } from '@/App';
import { readConfiguration } from '@/configuration';
import { createPlatformServices } from '@/nativeServices';
import { createFirebaseAuthService } from '@/services/auth/firebaseAuth';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { startSentryReporter } from '@/services/crash/sentryReporter';

const { firebase, functionsUrl, sentryDsn, supportEmail } = readConfiguration();
const crashReporter = startSentryReporter({ dsn: sentryDsn });
const { authPersistence, ...deviceServices } = createPlatformServices();
const auth = createFirebaseAuthService(initializeAuth(initializeApp(firebase), { persistence: authPersistence }));

registerRootComponent(
  createApp({
    ...deviceServices,
    auth,
    crashReporter,
    createBilling: createStoreBilling,
    functionsUrl,
    storage: AsyncStorage,
    supportEmail,
  }),
);
