import type { FirebaseOptions } from 'firebase/app';

type Configuration = { firebase: FirebaseOptions; functionsUrl: string; sentryDsn: string; supportEmail: string };

function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value.trim() === '') throw new Error(`${name} is not set. See .env.example.`);
  return value.trim();
}

/** Expo inlines a variable only where its full name is written out. */
export function readConfiguration(): Configuration {
  return {
    firebase: {
      apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    },
    functionsUrl: requireVariable('EXPO_PUBLIC_FUNCTIONS_URL', process.env.EXPO_PUBLIC_FUNCTIONS_URL).replace(
      /\/$/,
      '',
    ),
    sentryDsn: requireVariable('EXPO_PUBLIC_SENTRY_DSN', process.env.EXPO_PUBLIC_SENTRY_DSN),
    supportEmail: requireVariable('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
  };
}
