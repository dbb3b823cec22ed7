import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { DevelopmentApp } from './app/DevelopmentApp';

registerRootComponent(DevelopmentApp);
