import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTiles } from '@/components/ActionTiles';
import { ListNameForm } from '@/components/collection/ListNameForm';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Sheet } from '@/components/sheet/Sheet';
import type { CollectionList } from '@/domain/collection/schemas';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/store/StoresContext';

interface EditListSheetProps {
  list: CollectionList;
  onClose: () => void;
}

export function EditListSheet({ list, onClose }: EditListSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteList, renameList } = useStores().collection.getState();
  const [page, setPage] = useState<'actions' | 'rename' | 'delete'>('actions');

  function submitName(name: string): void {
    renameList(list.id, name);
    onClose();
  }

  function confirmDeletion(): void {
    navigation.goBack();
    deleteList(list.id);
  }

  if (page === 'delete') {
    return (
      <ConfirmSheet
        title={t('lists.deleteQuestion', { name: list.name })}
        message={t('lists.deleteMessage')}
        confirmLabel={t('lists.delete')}
        onConfirm={confirmDeletion}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={list.name} onClose={onClose}>
      {page === 'rename' ? (
        <ListNameForm list={list} onSubmit={submitName} />
      ) : (
        <ActionTiles
          actions={[
            { label: t('lists.rename'), icon: PenLine, onPress: () => setPage('rename') },
            {
              label: t('lists.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => setPage('delete'),
            },
          ]}
        />
      )}
    </Sheet>
  );
}
