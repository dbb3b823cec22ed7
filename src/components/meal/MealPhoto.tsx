import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import type { Meal, MealKind } from '@gallwise/core';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { IconTile } from '../kit';

const KIND_ICONS: Record<MealKind, LucideIcon> = { photo: Camera, barcode: ScanBarcode, typed: Utensils };

type MealPhotoProps = { meal: Pick<Meal, 'kind' | 'photoKey'>; size?: number };

/** A square photo of the meal, or the icon of its kind while no photo is available. */
export function MealPhoto({ meal, size = 60 }: MealPhotoProps): ReactNode {
  const uri = usePhotoUri(meal.photoKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!uri || uri === failedUri) return <IconTile icon={KIND_ICONS[meal.kind]} tone="neutral" size={size} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size, borderRadius: 18 }}
      testID="meal-photo"
    />
  );
}
