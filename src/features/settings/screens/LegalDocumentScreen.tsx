import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenHeader, Section, Text } from '@/components/kit';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/stores/hooks';

export function LegalDocumentScreen({ navigation, route }: ScreenProps<'LegalDocument'>): ReactNode {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const { name } = route.params;
  return (
    <Screen testID="legal-document-screen" header={<ScreenHeader title={t(`legal.${name}.title`)} />}>
      {t(`legal.${name}.sections`, { returnObjects: true }).map(({ heading, text }) => (
        <Section key={heading} title={heading}>
          <Text>{text}</Text>
        </Section>
      ))}
      {name === 'sources' && (
        <Button
          variant="secondary"
          label={t('legal.healthSources')}
          onPress={() => navigation.navigate('ScoreMethod')}
        />
      )}
      <Text variant="small" color="muted" selectable>
        {t('legal.contact', { email: supportEmail })}
      </Text>
    </Screen>
  );
}
