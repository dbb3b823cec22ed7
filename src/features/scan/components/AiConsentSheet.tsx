import { createTimestamp } from '@gallwise/core';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconTile, Notice, Row, Sheet, Text } from '@/components/kit';
import { useSession } from '@/stores/hooks';

const TOPICS = [
  { name: 'photo', icon: Camera },
  { name: 'text', icon: ListChecks },
  { name: 'choice', icon: ShieldCheck },
] as const;

/** Calls `onConsent` once the consent is stored in the profile. */
export function AiConsentSheet({ onConsent, onClose }: { onConsent: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { diaryStore } = useSession();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveConsent(): Promise<void> {
    const { profile, saveRecord } = diaryStore.getState();
    if (!profile) return;
    await saveRecord('profile', { ...profile, aiConsentAt: createTimestamp(Date.now()) }).then(onConsent, () =>
      setHasSaveFailed(true),
    );
  }

  return (
    <Sheet
      title={t('scan.consent.title')}
      onClose={onClose}
      testID="ai-consent-sheet"
      actions={
        <>
          <Button label={t('scan.consent.agree')} onPress={saveConsent} testID="ai-consent-agree" />
          <Button label={t('scan.consent.decline')} variant="ghost" isCompact onPress={onClose} />
        </>
      }
    >
      {hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
      {TOPICS.map(({ name, icon }) => (
        <Row key={name} align="flex-start">
          <IconTile icon={icon} size={40} />
          <Column gap="xxs" fill>
            <Text variant="label">{t(`scan.consent.${name}.title`)}</Text>
            <Text variant="small" color="muted">
              {t(`scan.consent.${name}.message`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Sheet>
  );
}
