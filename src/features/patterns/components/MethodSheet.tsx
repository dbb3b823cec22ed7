import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Sheet, Text } from '@/components/kit';

const TOPICS = ['linking', 'learning', 'evidence', 'limits'] as const;

export function MethodSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('patterns.method.title')} onClose={onClose} testID="patterns-method-sheet">
      {TOPICS.map((topic) => (
        <Column key={topic} gap="xxs">
          <Text variant="bodyStrong" role="heading">
            {t(`patterns.method.${topic}.title`)}
          </Text>
          <Text color="muted">{t(`patterns.method.${topic}.text`)}</Text>
        </Column>
      ))}
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
