import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListNameForm } from '@/components/collection/ListNameForm';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheet/Sheet';
import { BOOKMARK_KINDS } from '@/domain/collection/schemas';
import { useAppStore } from '@/store/StoresContext';
import { contentColumn, spacing } from '@/theme';

import { BookmarksTab } from './BookmarksTab';
import { ListsTab } from './ListsTab';

const TABS = [...BOOKMARK_KINDS, 'lists'] as const;

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const createList = useAppStore('collection', state => state.createList);
  const [tab, setTab] = useState<(typeof TABS)[number]>('verse');
  const [isCreatingList, setIsCreatingList] = useState(false);

  function submitList(name: string): void {
    createList(name);
    setIsCreatingList(false);
    setTab('lists');
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('collection.title')}
        action={
          <IconButton icon={Plus} label={t('lists.new')} onPress={() => setIsCreatingList(true)} />
        }
      />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('collection.title')}
          options={TABS.map(value => ({ value, label: t(`collection.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'lists' ? (
        <ListsTab onCreateList={() => setIsCreatingList(true)} />
      ) : (
        <BookmarksTab key={tab} kind={tab} />
      )}
      {isCreatingList && (
        <Sheet title={t('lists.new')} onClose={() => setIsCreatingList(false)}>
          <ListNameForm onSubmit={submitList} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
