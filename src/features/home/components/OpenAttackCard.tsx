import { getAttackDurationMinutes, type OpenAttack } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndAttackButton, MedicalCardButton } from '@/components/attack';
import { Button, Card, Column, Icon, Row, Text } from '@/components/kit';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDayAndTime, formatDuration } from '@/locales/formatters';
import { createStyles } from '@/theme';

/** An attack starts at any second, so its minutes do not turn with the clock's. */
const TIMER_INTERVAL_MS = 5000;

export function OpenAttackCard({ attack, isStale }: OpenAttack): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const currentTimeMs = useCurrentTime(TIMER_INTERVAL_MS);
  const elapsedMinutes = getAttackDurationMinutes(attack, currentTimeMs);
  return (
    <Card gap="lg" style={styles.card} testID="open-attack">
      <Column gap="xxs">
        <Row gap="sm">
          <Icon icon={HeartPulse} color="accent" />
          <Text variant="bodyStrong" color="accent" role="heading">
            {t(isStale ? 'attack.open.staleTitle' : 'attack.open.title')}
          </Text>
        </Row>
        {!isStale && (
          <Text variant="display" role="timer" maxFontSizeMultiplier={1.4} testID="attack-timer">
            {elapsedMinutes ? formatDuration(elapsedMinutes) : t('attack.open.justStarted')}
          </Text>
        )}
        <Text color="muted">
          {formatDayAndTime(attack.startedAt, currentTimeMs)} · {t('attack.painOutOfTen', { pain: attack.pain })}
        </Text>
      </Column>
      <Column gap="sm">
        <Row gap="sm" wrap>
          <EndAttackButton attack={attack} />
          <Button
            fill
            variant="secondary"
            label={t('attack.open.update')}
            onPress={() => navigation.navigate('LogAttack', { attackId: attack.id })}
          />
        </Row>
        <MedicalCardButton attackId={attack.id} />
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { borderColor: tones.accent.solid, backgroundColor: tones.accent.surface },
}));
