import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Coordinates } from '@/domain/location/types';
import { type CompassState, type TurnHint, updateCompass } from '@/domain/qibla/compass';
import { calculateGeomagneticField } from '@/domain/qibla/geomagneticField';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/services/ServicesContext';

interface Compass {
  /** Degrees from true north. As a shared value, it turns the dial without a render. */
  heading: SharedValue<number>;
  /** Null before the first reading. */
  turnHint: TurnHint | null;
  needsCalibration: boolean;
  isLevel: boolean;
}

/** Reads the sensors while the screen is visible, and vibrates once per alignment. */
export function useCompass(coordinates: Coordinates, bearing: number): Compass {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const heading = useSharedValue(0);
  const [turnHint, setTurnHint] = useState<TurnHint | null>(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);
  const [isLevel, setIsLevel] = useState(true);

  useEffect(() => {
    if (!isVisible) return;
    const field = calculateGeomagneticField(coordinates, services.clock.getNow());
    let state: CompassState | null = null;
    return services.heading.subscribe(reading => {
      state = updateCompass(state, reading, { bearing, field });
      heading.set(state.heading);
      setTurnHint(state.turnHint);
      setNeedsCalibration(state.needsCalibration);
      setIsLevel(state.isLevel);
      if (state.hasJustAligned) services.haptics.playVibration();
    });
  }, [bearing, coordinates, heading, isVisible, services]);

  return { heading, turnHint, needsCalibration, isLevel };
}
