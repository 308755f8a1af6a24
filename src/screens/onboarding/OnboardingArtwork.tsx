import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Crescent } from '@/components/art/Crescent';
import { EightPointStar } from '@/components/art/EightPointStar';
import { NightHeader } from '@/components/art/NightHeader';
import { Icon } from '@/components/Icon';

import { useStyles } from './OnboardingScreen.styles';

/** The height that the texts and buttons below the artwork need. */
const RESERVED_HEIGHT = 400;
const MIN_HEIGHT = 170;
const MAX_STAR_SIZE = 230;

export function OnboardingArtwork({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const height = Math.max(MIN_HEIGHT, useSafeAreaFrame().height - RESERVED_HEIGHT);
  const starSize = Math.min(MAX_STAR_SIZE, (height - top) * 0.8);
  return (
    <NightHeader style={[styles.artwork, { height, paddingTop: top / 2 }]}>
      <Crescent style={styles.crescent} />
      <EightPointStar size={starSize} fill="accentGlow" stroke="verseOutline">
        <EightPointStar size={starSize * 0.76} fill="night" stroke="accent" strokeWidth={2.5}>
          <Icon icon={icon} size={starSize * 0.3} color="accent" />
        </EightPointStar>
      </EightPointStar>
    </NightHeader>
  );
}
