import type { ScreenMap } from '@/navigation/routes';
import { AttackDetailScreen } from './screens/AttackDetailScreen';
import { GetHelpScreen } from './screens/GetHelpScreen';
import { LogAttackScreen } from './screens/LogAttackScreen';
import { MedicalCardScreen } from './screens/MedicalCardScreen';

export const attackScreens = {
  AttackDetail: AttackDetailScreen,
  GetHelp: GetHelpScreen,
  LogAttack: LogAttackScreen,
  MedicalCard: MedicalCardScreen,
} satisfies ScreenMap;
