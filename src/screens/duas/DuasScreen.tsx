import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { DUA_CATEGORIES, type DuaCategory } from '@/domain/duas/types';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { CategoryDuaList } from './CategoryDuaList';
import { CATEGORY_ICONS } from './categoryIcons';
import { DuaFilter } from './DuaFilter';

export function DuasScreen(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<DuaCategory>('morning');
  const [isFiltering, setIsFiltering] = useState(false);

  useHardwareBack(() => setIsFiltering(false), isFiltering);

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
