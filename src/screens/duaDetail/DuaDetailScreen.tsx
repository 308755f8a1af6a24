import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { BookmarkButton } from '@/components/collection/BookmarkButton';
import { Divider } from '@/components/Divider';
import { DuaPhrase } from '@/components/DuaPhrase';
import { Footer } from '@/components/Footer';
import { NotFoundView } from '@/components/NotFoundView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { findDua } from '@/content/duas';
import { SEQUENTIAL_CATEGORIES } from '@/domain/duas/types';
import type { StackScreenProps } from '@/navigation/routes';

import { PremiumGate } from '../paywall/PremiumGate';
import { styles } from './DuaDetailScreen.styles';
import { DuaSequencePager } from './DuaSequencePager';
import { DuaSource } from './DuaSource';
import { RepeatCounter } from './RepeatCounter';

export function DuaDetailScreen({ route }: StackScreenProps<'DuaDetail'>): ReactElement {
  const { t } = useTranslation();
  const dua = findDua(route.params.duaId);
  if (!dua)
    return <NotFoundView title={t('collection.unavailable')} message={t('duas.notFoundMessage')} />;

  const isRepeated = dua.repeatCount > 1;
  const isInSequence = SEQUENTIAL_CATEGORIES.includes(dua.category);
  return (
    <PremiumGate item={dua}>
      <Screen key={dua.id}>
        <ScreenHeader
          title={dua.title}
          subtitle={dua.occasion}
          action={<BookmarkButton kind="dua" targetId={dua.id} />}
        />
        <ScrollContent>
          <Card variant="verse" style={styles.phrases}>
            {dua.phrases.map((phrase, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider color="verseOutline" />}
                <View style={styles.phrase}>
                  <DuaPhrase phrase={phrase} />
                </View>
              </Fragment>
            ))}
          </Card>
          <DuaSource dua={dua} />
        </ScrollContent>
        {(isRepeated || isInSequence) && (
          <Footer background="surface">
            {isRepeated && <RepeatCounter repeatCount={dua.repeatCount} />}
            {isInSequence && <DuaSequencePager dua={dua} />}
          </Footer>
        )}
      </Screen>
    </PremiumGate>
  );
}
