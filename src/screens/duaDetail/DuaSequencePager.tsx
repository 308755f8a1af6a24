import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { listDuasInCategory } from '@/content/duas';
import type { Dua } from '@/domain/duas/types';
import { getElementAt } from '@/domain/getElementAt';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function DuaSequencePager({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sequence = listDuasInCategory(dua.category);
  const index = sequence.indexOf(dua);
  const showDuaAt = (duaIndex: number): void =>
    navigation.setParams({ duaId: getElementAt(sequence, duaIndex).id });
  return (
    <Pager
      left={{
        label: t('duas.previous'),
        disabled: index === 0,
        onPress: () => showDuaAt(index - 1),
      }}
      right={{
        label: t('duas.next'),
        disabled: index === sequence.length - 1,
        onPress: () => showDuaAt(index + 1),
      }}
    >
      <Text variant="bodyStrong" color="textSecondary" align="center">
        {t('duas.sequencePosition', {
          category: t(`duas.categories.${dua.category}`),
          position: index + 1,
          duaCount: sequence.length,
        })}
      </Text>
    </Pager>
  );
}
