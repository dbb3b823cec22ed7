import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Section, Text } from '@/components/kit';
import { formatGrams } from '@/locales/formatters';
import { formatFatTolerance } from '../formatters';
import { usePatterns } from '../hooks/usePatterns';
import { RatioAxis, RatioBar } from './RatioBar';

export function FatToleranceSection(): ReactNode {
  const { t } = useTranslation();
  const { fatTolerance } = usePatterns();
  return (
    <Section title={t('patterns.fat.title')} hint={t('patterns.fat.hint')} testID="fat-tolerance">
      <Card>
        <Text variant="bodyStrong">
          {fatTolerance ? formatFatTolerance(fatTolerance) : t('patterns.fat.unclearTitle')}
        </Text>
        {fatTolerance && (
          <Column gap="xs">
            {(['lower', 'upper'] as const).map((group) => (
              <Column key={group} aria-hidden gap="xs">
                <Text variant="small">
                  {t(`patterns.fat.${group}`, { limit: formatGrams(fatTolerance[group].limitGrams) })}
                </Text>
                <RatioBar {...fatTolerance[group]} tone="accent" />
              </Column>
            ))}
            <RatioAxis />
          </Column>
        )}
        <Text variant="small" color="muted">
          {t(fatTolerance ? 'patterns.fat.caution' : 'patterns.fat.unclearMessage')}
        </Text>
      </Card>
    </Section>
  );
}
