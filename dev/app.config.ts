import type { ExpoConfig } from 'expo/config';
import { expo } from '../app.json';

// Paths in app.json are relative to the repository root.
const productionConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../')) as ExpoConfig;

const developmentConfig: ExpoConfig = {
  ...productionConfig,
  slug: 'gallwise-dev',
  scheme: 'gallwise-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: 'app.gallwise.dev' },
  android: { ...productionConfig.android, package: 'app.gallwise.dev' },
  plugins: productionConfig.plugins?.filter((plugin) => plugin !== '@sentry/react-native/expo'),
  web: { favicon: '../assets/mark.png' },
};

export default developmentConfig;
