import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Band } from '@gallwise/core';
import { Pill } from '../kit';
import { BAND_APPEARANCES } from './bands';

export function BandPill({ band, isLarge }: { band: Band | null; isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon, labelKey } = BAND_APPEARANCES[band ?? 'unscored'];
  return <Pill label={t(labelKey)} tone={tone} icon={icon} isLarge={isLarge} testID="band" />;
}
