import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { CrisisHelpLink } from '@/components/crisis/CrisisHelpLink';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { listLifeSituations } from '@/content/care';

import { SearchHistory } from './SearchHistory';
import { useStyles } from './SearchScreen.styles';

const COLLAPSED_SITUATION_COUNT = 9;

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const situations = listLifeSituations().slice(
    0,
    isExpanded ? undefined : COLLAPSED_SITUATION_COUNT,
  );
  return (
    <ScrollContent>
      <SearchHistory onSelect={onSelect} />
      <SectionLabel>{t('search.groups.situation')}</SectionLabel>
      <View style={styles.chips}>
        {situations.map(({ id, title }) => (
          <Chip key={id} label={title} onPress={() => onSelect(title)} />
        ))}
        {!isExpanded && (
          <Chip
            icon={ChevronDown}
            label={t('search.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <SectionLabel>{t('search.examplesTitle')}</SectionLabel>
      <ListGroup>
        {t('search.examples', { returnObjects: true }).map(({ query, type }) => (
          <LinkRow
            key={query}
            icon={Search}
            title={query}
            value={t(`search.matchTypes.${type}`)}
            hasChevron={false}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListGroup>
      <CrisisHelpLink />
    </ScrollContent>
  );
}
