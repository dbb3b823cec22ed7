import type { ScreenMap } from '@/navigation/routes';
import { ExportDataScreen } from './screens/ExportDataScreen';
import { ImportDataScreen } from './screens/ImportDataScreen';

export const dataTransferScreens = { ExportData: ExportDataScreen, ImportData: ImportDataScreen } satisfies ScreenMap;
