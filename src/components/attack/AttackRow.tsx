import type { Attack } from '@gallwise/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLinkedEntry } from '@/hooks/useOpenLinkedEntry';
import { IconTile, ListRow } from '../kit';

type AttackRowProps = { attack: Attack; hint: string; /** Shown below the hint. */ children?: ReactNode };

/** Opens Attack Detail. */
export function AttackRow({ attack, hint, children }: AttackRowProps): ReactNode {
  const { t } = useTranslation();
  const openEntry = useOpenLinkedEntry();
  return (
    <ListRow
      leading={<IconTile icon={HeartPulse} tone="accent" size={60} />}
      title={t('attack.rowTitle', { pain: attack.pain })}
      hint={hint}
      onPress={() => openEntry('AttackDetail', { attackId: attack.id })}
      testID="attack-row"
    >
      {children}
    </ListRow>
  );
}
