import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisclaimerLink } from '@/components/DisclaimerLink';
import { Sheet } from '@/components/sheet/Sheet';
import { getSurahIntroduction } from '@/content/tafsir';
import type { Surah } from '@/domain/quran/types';

import { Commentary } from './Commentary';

interface IntroductionSheetProps {
  surah: Surah;
  onClose: () => void;
}

export function IntroductionSheet({ surah, onClose }: IntroductionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('reader.introduction')} showsTitle={false} onClose={onClose}>
      <Commentary
        label={t('reader.introduction')}
        title={surah.nameTransliterated}
        {...getSurahIntroduction(surah.number)}
      />
      <DisclaimerLink />
    </Sheet>
  );
}
