import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findListByName } from '@/domain/collection/lists';
import {
  type CollectionList,
  listNameSchema,
  MAX_LIST_NAME_LENGTH,
} from '@/domain/collection/schemas';
import { useAppStore } from '@/store/StoresContext';

import { Button } from '../Button';
import { SheetTextField } from '../sheet/SheetTextField';

interface ListNameFormProps {
  /** The list to rename. Without it, the form names a new list. */
  list?: CollectionList;
  onSubmit: (name: string) => void;
}

export function ListNameForm({ list, onSubmit }: ListNameFormProps): ReactElement {
  const { t } = useTranslation();
  const lists = useAppStore('collection', state => state.lists);
  const [name, setName] = useState(list?.name ?? '');
  const [error, setError] = useState<string>();

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
  }

  function submitName(): void {
    const otherLists = lists.filter(({ id }) => id !== list?.id);
    if (!listNameSchema.safeParse(name).success) {
      setError(t('lists.invalidName', { limit: MAX_LIST_NAME_LENGTH }));
    } else if (findListByName(otherLists, name)) {
      setError(t('lists.duplicateName'));
    } else {
      onSubmit(name);
    }
  }

  return (
    <>
      <SheetTextField
        label={t('lists.nameLabel')}
        placeholder={t('lists.namePlaceholder')}
        defaultValue={list?.name}
        error={error}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button label={t(list ? 'common.save' : 'lists.create')} onPress={submitName} />
    </>
  );
}
