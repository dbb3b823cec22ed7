import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import { Button, Row, useConfirmation } from './kit';

type EntryActionsProps = {
  collection: 'meals' | 'attacks' | 'recipes';
  id: string;
  editLabel?: string;
  onEdit: () => void;
};

/** Edit and Delete, for the action bar of a detail screen. */
export function EntryActions({ collection, id, editLabel, onEdit }: EntryActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deleteWithUndo = useUndoableDeletion();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`history.deletion.${collection}.title`),
      message: t(`history.deletion.${collection}.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteWithUndo(collection, id, t(`history.deletion.${collection}.done`));
  }

  return (
    <Row gap="none" wrap>
      <Button fill isCompact variant="ghost" icon={Pencil} label={editLabel ?? t('common.edit')} onPress={onEdit} />
      <Button
        fill
        isCompact
        variant="ghostDestructive"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => void confirmDeletion()}
      />
    </Row>
  );
}
