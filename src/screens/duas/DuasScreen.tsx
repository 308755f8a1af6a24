import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { DUA_CATEGORIES, type DuaCategory } from '@/domain/duas/types';

import { CategoryDuaList } from './CategoryDuaList';
import { CATEGORY_ICONS } from './categoryIcons';
import { DuaFilter } from './DuaFilter';

export function DuasScreen(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<DuaCategory>('morning');
  const [isFiltering, setIsFiltering] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isFiltering) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsFiltering(false);
        return true;
      });
      return () => subscription.remove();
    }, [isFiltering]),
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Duas')}
        subtitle={t('duas.subtitle')}
        action={
          <IconButton
            icon={isFiltering ? X : Search}
            label={t(isFiltering ? 'duas.filter.close' : 'duas.filter.open')}
            onPress={() => setIsFiltering(!isFiltering)}
          />
        }
      />
      {isFiltering ? (
        <DuaFilter />
      ) : (
        <>
          <ChipRow
            label={t('duas.categoryLabel')}
            options={DUA_CATEGORIES.map(value => ({
              value,
              label: t(`duas.categories.${value}`),
              icon: CATEGORY_ICONS[value],
            }))}
            value={category}
            onChange={setCategory}
          />
          <CategoryDuaList key={category} category={category} />
        </>
      )}
    </Screen>
  );
}
