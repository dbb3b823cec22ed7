import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet } from '@/components/kit';
import { useStartScan } from '@/hooks/useStartScan';

export function CheckFoodSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startPhotoScan, startBarcodeScan } = useStartScan();
  const methods = [
    { name: 'photo', icon: Camera, openScreen: startPhotoScan },
    { name: 'barcode', icon: ScanBarcode, openScreen: startBarcodeScan },
    { name: 'type', icon: PencilLine, openScreen: () => navigation.navigate('TypeMeal') },
    { name: 'repeat', icon: Repeat, openScreen: () => navigation.navigate('EatAgain') },
  ] as const;

  return (
    <Sheet title={t('navigation.checkFood')} onClose={onClose} testID="check-food-sheet">
      <ListGroup>
        {methods.map(({ name, icon, openScreen }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`navigation.methods.${name}.title`)}
            hint={t(`navigation.methods.${name}.hint`)}
            testID={`check-food-${name}`}
            onPress={() => {
              onClose();
              openScreen();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
