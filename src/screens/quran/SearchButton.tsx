import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldStyles } from '@/components/field.styles';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Looks like the search field, and opens the Search screen. */
export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('search.label')}
      onPress={() => navigation.navigate('Search')}
      style={styles.frame}
    >
      <Icon icon={Search} size={20} color="textTertiary" />
      <Text color="textTertiary" style={{ flex: 1 }}>
        {t('search.placeholder')}
      </Text>
    </Touchable>
  );
}
