import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCrisisVerses } from '@/content/care';
import { formatVerseKey } from '@/domain/quran/verseReference';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSharing } from '@/hooks/useSharing';
import { createThemedStyles, spacing } from '@/theme';

import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { VerseQuote } from '../quran/VerseQuote';
import { ScrollContent } from '../ScrollContent';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The crisis notice with numbers that can be dialled, followed by consoling verses. */
export function CrisisSupport(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUrl } = useSharing();

  useAnnouncement(`${t('crisis.heading')}. ${t('crisis.message')}`);

  return (
    <ScrollContent>
      <ListGroup>
        <View style={styles.notice}>
          <View style={styles.heading}>
            <Icon icon={HeartHandshake} size={24} color="brandText" />
            <Text role="heading" variant="title3" color="brandText" style={styles.title}>
              {t('crisis.heading')}
            </Text>
          </View>
          <Text color="textSecondary">{t('crisis.message')}</Text>
        </View>
        {t('crisis.hotlines', { returnObjects: true }).map(({ name, region, number }) => (
          <Touchable
            key={number}
            aria-label={t('crisis.call', { name, region, number })}
            onPress={() => openUrl(`tel:${number.replaceAll(' ', '')}`)}
            style={styles.hotline}
          >
            <ListRow title={name} subtitle={`${region} · ${number}`}>
              <IconTile icon={Phone} />
            </ListRow>
          </Touchable>
        ))}
      </ListGroup>
      <SectionLabel>{t('crisis.verses')}</SectionLabel>
      {/* The Reader would show neighbouring verses that were not chosen for a crisis. */}
      {listCrisisVerses().map(reference => (
        <VerseQuote key={formatVerseKey(reference)} reference={reference} linksToReader={false} />
      ))}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.brandSurface },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  hotline: { paddingVertical: spacing.xs },
}));
