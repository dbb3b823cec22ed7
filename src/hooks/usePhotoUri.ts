import { useEffect, useState } from 'react';
import { usePhotos } from '@/stores/hooks';

export function usePhotoUri(photoKey: string | undefined): string | null {
  const getPhotoUri = usePhotos((state) => state.getPhotoUri);
  // The key is kept with the URI because a recycled list row receives another `photoKey`.
  const [photo, setPhoto] = useState<{ photoKey: string; uri: string | null } | null>(null);
  useEffect(() => {
    if (!photoKey) return;
    let isCurrent = true;
    void getPhotoUri(photoKey).then((uri) => isCurrent && setPhoto({ photoKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [getPhotoUri, photoKey]);
  return photo && photo.photoKey === photoKey ? photo.uri : null;
}
