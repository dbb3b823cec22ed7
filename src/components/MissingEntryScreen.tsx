import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenHeader } from './kit';

/** Replaces the screen of a meal or attack that was deleted, here or on another device. */
export function MissingEntryScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen testID="missing-entry-screen" header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('history.missing.title')}
        message={t('history.missing.message')}
      >
        <Button variant="secondary" label={t('history.missing.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
