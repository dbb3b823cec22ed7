import type { ReactNode } from 'react';
import { Image } from 'react-native';
import markImage from '../../../assets/mark.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={markImage} style={{ width: size, height: size }} />;
}
