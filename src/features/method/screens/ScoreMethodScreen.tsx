import { MAX_CAUTION_SCORE, MAX_RISKY_SCORE, MIN_CAUTION_SCORE, MIN_SAFE_SCORE } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListGroup, ListRow, Notice, Row, Screen, ScreenHeader, Section, Text } from '@/components/kit';
import { BandPill, DisclaimerFooter } from '@/components/meal';
import { ScoreRules } from '../components/ScoreRules';
import { SourceList } from '../components/SourceList';

const BAND_RANGES = [
  { band: 'safe', min: MIN_SAFE_SCORE, max: 100 },
  { band: 'caution', min: MIN_CAUTION_SCORE, max: MAX_CAUTION_SCORE },
  { band: 'risky', min: 0, max: MAX_RISKY_SCORE },
] as const;

function TopicSection({ topic }: { topic: 'uncertainty' | 'guidance' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t(`method.${topic}.title`)}>
      <ListGroup>
        {t(`method.${topic}.items`, { returnObjects: true }).map(({ title, text }) => (
          <ListRow key={title} title={title} hint={text} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ScoreMethodScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="score-method-screen" header={<ScreenHeader title={t('method.title')} />}>
      <Text>{t('method.introduction')}</Text>
      <Card>
        {BAND_RANGES.map(({ band, min, max }) => (
          <Row key={band} accessible justify="space-between" gap="sm" wrap>
            <BandPill band={band} />
            <Text variant="label">{t('method.range', { min, max })}</Text>
          </Row>
        ))}
      </Card>
      <Notice kind="info" title={t('method.notClinical.title')} message={t('method.notClinical.message')} />
      <ScoreRules />
      <TopicSection topic="uncertainty" />
      <TopicSection topic="guidance" />
      <Notice kind="warning" title={t('method.notAllergyCheck.title')} message={t('method.notAllergyCheck.message')} />
      <SourceList />
      <DisclaimerFooter />
    </Screen>
  );
}
