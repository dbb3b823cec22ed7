import { useEffect, useState } from 'react';
import { usePhotos, useServices } from '@/stores/hooks';

export function usePhotoUri(photoKey: string | undefined): string | null {
  const { network } = useServices();
  const getPhotoUri = usePhotos((state) => state.getPhotoUri);
  const isOnDevice = usePhotos((state) => photoKey !== undefined && state.devicePhotoKeys.includes(photoKey));
  // The key is kept with the URI because a recycled list row receives another `photoKey`.
  const [photo, setPhoto] = useState<{ photoKey: string; uri: string } | null>(null);

  // Runs again when the device's copy is released. Each network change retries a URI that is still missing.
  useEffect(() => {
    if (!photoKey) return;
    let isPending = true;
    const unsubscribe = network.subscribe(() => {
      if (!isPending) return;
      void getPhotoUri(photoKey).then((uri) => {
        if (!isPending || uri === null) return;
        isPending = false;
        setPhoto({ photoKey, uri });
      });
    });
    return () => {
      isPending = false;
      unsubscribe();
    };
  }, [getPhotoUri, isOnDevice, network, photoKey]);
  return photo && photo.photoKey === photoKey ? photo.uri : null;
}
