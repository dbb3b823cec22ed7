import type { DiaryRecordSet } from '@gallwise/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Text } from '@/components/kit';

const ROWS = [
  { collection: 'meals', icon: Utensils },
  { collection: 'attacks', icon: HeartPulse },
  { collection: 'triggers', icon: Flag },
  { collection: 'dismissals', icon: EyeOff },
  { collection: 'recipes', icon: BookOpen },
  { collection: 'products', icon: ScanBarcode },
] as const;

/** Lists meals, attacks and every other collection that has records. */
export function RecordCounts({ records }: { records: Omit<DiaryRecordSet, 'profile'> }): ReactNode {
  const { t } = useTranslation();
  const rows = ROWS.filter(
    ({ collection }) => collection === 'meals' || collection === 'attacks' || records[collection].length > 0,
  );
  return (
    <ListGroup>
      {rows.map(({ collection, icon }) => (
        <ListRow
          key={collection}
          icon={icon}
          tone={collection === 'attacks' ? 'accent' : undefined}
          title={t(`dataTransfer.collections.${collection}`)}
          trailing={<Text variant="bodyStrong">{t('dataTransfer.count', { count: records[collection].length })}</Text>}
          testID={`${collection}-count`}
        />
      ))}
    </ListGroup>
  );
}
