import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/kit';
import { MealPhoto } from '@/components/meal';
import { usePhotos } from '@/stores/hooks';

export function RetryPhotos(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoKeys = usePhotos((state) => state.retryPhotoKeys);
  if (photoKeys.length === 0) return null;
  return (
    <ListGroup>
      {photoKeys.map((photoKey) => (
        <ListRow
          key={photoKey}
          leading={<MealPhoto meal={{ kind: 'photo', photoKey }} />}
          title={t('home.retryPhoto.title')}
          hint={t('home.retryPhoto.hint')}
          onPress={() => navigation.navigate('PhotoScan', { retryPhotoKey: photoKey })}
          testID="retry-photo"
        />
      ))}
    </ListGroup>
  );
}
