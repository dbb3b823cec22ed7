import { assessment } from './assessment';
import { attack } from './attack';
import { auth } from './auth';
import { common } from './common';
import { dataTransfer } from './dataTransfer';
import { history } from './history';
import { home } from './home';
import { ideas } from './ideas';
import { legal } from './legal';
import { method } from './method';
import { navigation } from './navigation';
import { onboarding } from './onboarding';
import { patterns } from './patterns';
import { premium } from './premium';
import { result } from './result';
import { scan } from './scan';
import { settings } from './settings';
import { swaps } from './swaps';
import { typeMeal } from './typeMeal';

export const en = {
  assessment,
  attack,
  auth,
  common,
  dataTransfer,
  history,
  home,
  ideas,
  legal,
  method,
  navigation,
  onboarding,
  patterns,
  premium,
  result,
  scan,
  settings,
  swaps,
  typeMeal,
};
