import { EVIDENCE_SOURCES } from '@gallwise/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, ListGroup, ListRow, Section, useToast } from '@/components/kit';

export function SourceList(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const openSource = (url: string): void => {
    Linking.openURL(url).catch(() => showToast({ message: t('method.sources.openFailed') }));
  };
  return (
    <Section title={t('method.sources.title')} hint={t('method.sources.hint')}>
      <ListGroup>
        {Object.values(EVIDENCE_SOURCES).map(({ title, publisher, url }) => (
          <ListRow
            key={url}
            title={title}
            hint={publisher}
            trailing={<Icon icon={ExternalLink} color="muted" />}
            onPress={() => openSource(url)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
