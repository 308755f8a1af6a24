import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { calculateQibla } from '@/domain/qibla/qibla';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './ToolsScreen.styles';

export function ToolTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { count, target } = useAppStore('tasbih', state => state);
  const config = usePrayerConfig();
  const qibla = config && calculateQibla(config);
  const qiblaSummary = qibla
    ? `${qibla.roundedBearing}° ${t(`qibla.compassPoints.${qibla.compassPoint}`)}`
    : t('qibla.description');
  const tiles = [
    { route: 'Qibla', icon: Compass, title: t('qibla.title'), summary: qiblaSummary },
    {
      route: 'Tasbih',
      icon: CircleDashed,
      title: t('tasbih.title'),
      summary: t('tasbih.summary', { tapCount: count, target }),
    },
  ] as const;

  return (
    <View style={styles.tiles}>
      {tiles.map(({ route, icon, title, summary }) => (
        <Card key={route} style={styles.tile} onPress={() => navigation.navigate(route)}>
          <IconTile icon={icon} />
          <Text variant="title4" style={styles.tileTitle}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary">
            {summary}
          </Text>
        </Card>
      ))}
    </View>
  );
}
