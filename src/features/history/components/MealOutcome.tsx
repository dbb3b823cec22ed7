import type { Meal } from '@gallwise/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttackRow } from '@/components/attack';
import { ListGroup, ListRow, Pill, Row, Text } from '@/components/kit';
import { useMealLink, useVisibleRecords } from '@/hooks/useVisibleRecords';
import { formatDayAndTime, formatDuration } from '@/locales/formatters';
import { createStyles } from '@/theme';

const OUTCOME_APPEARANCES = {
  safe: { icon: CircleCheck, tone: 'success' },
  unknown: { icon: Clock, tone: 'neutral' },
  savedForLater: { icon: Bookmark, tone: 'neutral' },
} as const;

/** What followed `meal`, with a link to each attack. */
export function MealOutcome({ meal, currentTimeMs }: { meal: Meal; currentTimeMs: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const attacks = useVisibleRecords('attacks');
  const link = useMealLink(meal);
  const outcome = meal.eatenAt ? link.outcome : 'savedForLater';
  const title = t(`history.outcomes.${outcome}.title`);
  const hint = t(`history.outcomes.${outcome}.hint`);
  return (
    <ListGroup testID="meal-outcome">
      {outcome === 'painful' ? (
        <Row gap="sm" wrap style={styles.heading}>
          <Pill label={title} tone="accent" icon={HeartPulse} />
          <Text variant="small" color="muted">
            {hint}
          </Text>
        </Row>
      ) : (
        <ListRow {...OUTCOME_APPEARANCES[outcome]} title={title} hint={hint} />
      )}
      {link.attacks.map(({ attackId, delayMinutes }) => {
        const attack = attacks.find(({ id }) => id === attackId);
        return (
          attack && (
            <AttackRow key={attackId} attack={attack} hint={formatDayAndTime(attack.startedAt, currentTimeMs)}>
              <Text variant="label" color="accent">
                {t('history.meal.attackDelay', { duration: formatDuration(delayMinutes) })}
              </Text>
            </AttackRow>
          )
        );
      })}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { paddingVertical: spacing.md } }));
