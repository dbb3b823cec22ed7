export const DEFAULT_APP_PORT = 8081;

export const TEST_LOGIN = { email: 'demo@gallwise.test', password: 'gallwise-demo' };

const PORT_NAMES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Stack = {
  projectId: string;
  ports: Record<(typeof PORT_NAMES)[number], number>;
  appUrl: string;
  authUrl: string;
  functionsUrl: string;
};

/** Describes the app and emulators on consecutive ports from `appPort`, so that several stacks can run at once. */
export function describeStack(hostname: string, appPort: number): Stack {
  const projectId = `demo-gallwise-${appPort}`;
  const ports = Object.fromEntries(PORT_NAMES.map((name, index) => [name, appPort + index])) as Stack['ports'];
  return {
    projectId,
    ports,
    appUrl: `http://${hostname}:${ports.app}`,
    authUrl: `http://${hostname}:${ports.auth}`,
    functionsUrl: `http://${hostname}:${ports.functions}/${projectId}/us-central1`,
  };
}
