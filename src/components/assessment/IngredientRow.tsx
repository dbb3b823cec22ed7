import { capitalizeFirstLetter, EVIDENCE_SOURCES, GENERAL_REASONS, type AssessedIngredient } from '@gallwise/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGrams } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import { Column, ListRow, Pill, Row, Text } from '../kit';

const SOURCE_APPEARANCES = {
  general: { tone: 'info', icon: BookOpen },
  personal: { tone: 'accent', icon: UserRound },
} as const;

function formatAmount({
  recognized,
  eatenGrams,
  fatGrams,
  fatLevel,
  sharePercent,
  isLabelTrace,
}: AssessedIngredient): string {
  if (isLabelTrace) return i18n.t('assessment.ingredients.trace');
  // Grams of a label's ingredient rest on an estimated share and would look more exact than they are.
  if (sharePercent !== undefined || !recognized)
    return fatLevel === 'low' ? '' : i18n.t(`assessment.ingredients.fatLevels.${fatLevel}`);
  return [
    eatenGrams && formatGrams(eatenGrams),
    fatGrams && i18n.t('assessment.ingredients.fat', { grams: formatGrams(fatGrams) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function IngredientRow({
  ingredient,
  onPress,
}: {
  ingredient: AssessedIngredient;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, flagSource, reason, triggerClass } = ingredient;
  return (
    <ListRow
      title={capitalizeFirstLetter(name)}
      hint={formatAmount(ingredient)}
      onPress={onPress}
      testID={flagSource ? 'flagged-ingredient' : 'ingredient'}
    >
      {flagSource && (
        <Column gap="sm">
          <Text variant="small" testID="flag-reason">
            {reason}
          </Text>
          <Row gap="sm" wrap>
            <Pill label={t(`assessment.ingredients.flagSources.${flagSource}`)} {...SOURCE_APPEARANCES[flagSource]} />
            {triggerClass && (
              <Text variant="caption" color="muted">
                {t('assessment.ingredients.source', {
                  name: EVIDENCE_SOURCES[GENERAL_REASONS[triggerClass].sourceId].shortName,
                })}
              </Text>
            )}
          </Row>
        </Column>
      )}
    </ListRow>
  );
}
