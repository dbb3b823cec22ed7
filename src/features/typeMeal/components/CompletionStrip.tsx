import type { MealTextCompletion } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, Column, Text } from '@/components/kit';
import { createStyles } from '@/theme';

type CompletionStripProps = { completions: readonly MealTextCompletion[]; onSelect: (text: string) => void };

/** One scrolling row of suggestions. A hint holds its height, so that the content below does not jump. */
export function CompletionStrip({ completions, onSelect }: CompletionStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={styles.strip}>
      {completions[0] ? (
        <ScrollView
          // A new key scrolls back to the best suggestion.
          key={completions[0].name}
          horizontal
          role="group"
          aria-label={t('typeMeal.suggestions')}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
          testID="meal-completions"
        >
          {completions.map(({ name, text }) => (
            <Chip key={name} role="button" label={name} onPress={() => onSelect(text)} />
          ))}
        </ScrollView>
      ) : (
        <Text variant="small" color="muted">
          {t('typeMeal.hint')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  strip: { minHeight: size.touchTarget, marginBottom: -spacing.md },
  scroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
