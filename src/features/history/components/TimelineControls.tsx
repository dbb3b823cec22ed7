import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, Column, IconButton, Pill, Row, TextField } from '@/components/kit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles } from '@/theme';
import { TIMELINE_FILTERS, type TimelineFilter } from '../timeline';

const MAX_SEARCH_LENGTH = 200;

type TimelineControlsProps = {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  filter: TimelineFilter;
  onFilterChange: (filter: TimelineFilter) => void;
};

export function TimelineControls({
  searchText,
  onSearchTextChange,
  filter,
  onFilterChange,
}: TimelineControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm" style={styles.controls}>
      <Column gap="sm" style={styles.inset}>
        {!isOnline && <Pill icon={CloudOff} label={t('history.offline')} />}
        <TextField
          label={t('history.search.label')}
          isLabelHidden
          placeholder={t('history.search.placeholder')}
          icon={Search}
          value={searchText}
          onChangeText={onSearchTextChange}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          testID="history-search"
          trailing={
            searchText !== '' && (
              <IconButton
                variant="plain"
                icon={X}
                accessibilityLabel={t('history.search.clear')}
                onPress={() => onSearchTextChange('')}
              />
            )
          }
        />
      </Column>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <Row role="radiogroup" aria-label={t('history.filtersLabel')} gap="sm" style={styles.inset}>
          {TIMELINE_FILTERS.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`history.filters.${name}`)}
              isSelected={name === filter}
              onPress={() => onFilterChange(name)}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.gutter },
}));
