import path from 'node:path';
import { DEFAULT_APP_PORT, describeStack } from '../stack';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** The stack that `PORT_OFFSET` selects on this computer. */
export const localStack = describeStack('127.0.0.1', DEFAULT_APP_PORT + Number(process.env.PORT_OFFSET ?? 0));

export const GENERATED_DIRECTORY = path.join(DEV_DIRECTORY, '.generated', localStack.projectId);

/** Directs the Firebase SDKs to the emulators and disables telemetry and cloud metadata lookups. */
export const localEnvironment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  AWS_EC2_METADATA_DISABLED: 'true',
  NO_UPDATE_NOTIFIER: '1',
  // In seconds; the default of 10 is too short while Metro occupies the processor.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  GCLOUD_PROJECT: localStack.projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${localStack.ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${localStack.ports.firestore}`,
};
