import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArabicText } from '@/components/ArabicText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { formatMeanings } from '@/domain/lexicon/formatMeanings';
import type { Lemma } from '@/domain/lexicon/types';

import { useStyles } from './RootScreen.styles';

const COLLAPSED_LEMMA_COUNT = 3;

interface WordFamilyProps {
  lemmas: Lemma[];
  selectedLemma: Lemma | null;
  onSelect: (lemma: Lemma | null) => void;
}

export function WordFamily({ lemmas, selectedLemma, onSelect }: WordFamilyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLemmas = lemmas.filter(
    (lemma, index) => isExpanded || index < COLLAPSED_LEMMA_COUNT || lemma === selectedLemma,
  );
  const hiddenCount = lemmas.length - visibleLemmas.length;

  function toggleLemma(lemma: Lemma): void {
    onSelect(lemma === selectedLemma ? null : lemma);
    // Collapsing brings the filtered occurrences into view.
    setIsExpanded(false);
  }

  return (
    <ListGroup>
      {visibleLemmas.map(lemma => (
        <Touchable
          key={lemma.index}
          role="checkbox"
          aria-checked={lemma === selectedLemma}
          onPress={() => toggleLemma(lemma)}
          style={lemma === selectedLemma && styles.selectedLemma}
        >
          <ListRow
            title={formatMeanings(lemma)}
            subtitle={t('root.lemmaSummary', {
              transliteration: lemma.transliteration,
              occurrenceCount: lemma.occurrenceCount,
            })}
          >
            <ArabicText size={24} color={lemma === selectedLemma ? 'brandText' : 'textPrimary'}>
              {lemma.arabic}
            </ArabicText>
          </ListRow>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          icon={ChevronDown}
          label={t('root.moreLemmas', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
