import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { describeStack } from '../stack';

const serverUrl = new URL(`http://${Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri}`);

/** The emulators beside the server that delivered this bundle. */
export const currentStack = describeStack(serverUrl.hostname, Number(serverUrl.port));
