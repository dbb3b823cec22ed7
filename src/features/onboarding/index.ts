export { OnboardingScreen } from './screens/OnboardingScreen';
export { ProfileLoadingScreen } from './screens/ProfileLoadingScreen';
