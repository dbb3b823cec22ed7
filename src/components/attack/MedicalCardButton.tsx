import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../kit';

export function MedicalCardButton({ attackId }: { attackId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={Stethoscope}
      label={t('attack.card.open')}
      onPress={() => navigation.navigate('MedicalCard', { attackId })}
    />
  );
}
