import { localEnvironment } from './localStack';

Object.assign(process.env, localEnvironment);
