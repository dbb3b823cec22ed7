import type { ScreenMap } from '@/navigation/routes';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { LegalDocumentScreen } from './screens/LegalDocumentScreen';
import { TriggerEditorScreen } from './screens/TriggerEditorScreen';

export { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = {
  DeleteAccount: DeleteAccountScreen,
  EditProfile: EditProfileScreen,
  LegalDocument: LegalDocumentScreen,
  TriggerEditor: TriggerEditorScreen,
} satisfies ScreenMap;
