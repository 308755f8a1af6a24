import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Polygon, Rect, Text as SvgText } from 'react-native-svg';

import { getStarPoints } from '@/components/art/starGeometry';
import { fonts, useColors } from '@/theme';

export const COMPASS_VIEW_BOX = '-170 -170 340 340';
const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);

interface CompassDialProps {
  bearing: number;
  isAligned: boolean;
}

/** The compass card with north at the top, and the needle and the Kaaba at `bearing`. */
export const CompassDial = memo(function CompassDial({
  bearing,
  isAligned,
}: CompassDialProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const needleColor = isAligned ? colors.successOnNight : colors.accent;
  return (
    <Svg width="100%" height="100%" viewBox={COMPASS_VIEW_BOX}>
      <Circle
        r={150}
        fill={colors.nightSurface}
        stroke={needleColor}
        strokeOpacity={isAligned ? 1 : 0.6}
        strokeWidth={isAligned ? 4 : 2}
      />
      <Polygon
        points={getStarPoints(0, 78)}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.25}
      />
      {TICK_ANGLES.map(angle => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={-141}
            y2={isMajor ? -128 : -135}
            stroke={colors.onNight}
            strokeOpacity={isMajor ? 0.85 : 0.35}
            strokeWidth={1.5}
            transform={`rotate(${angle})`}
          />
        );
      })}
      {t('qibla.cardinalLetters', { returnObjects: true }).map((letter, index) => (
        <G key={letter} transform={`rotate(${index * 90})`}>
          <SvgText
            y={-104}
            fill={index === 0 ? colors.north : colors.onNightMuted}
            fontFamily={fonts.extraBold}
            fontSize={17}
            textAnchor="middle"
          >
            {letter}
          </SvgText>
        </G>
      ))}
      <G transform={`rotate(${bearing})`}>
        <Polygon points="0,46 -12,0 12,0" fill={colors.onNight} opacity={0.3} />
        <Polygon points="0,-88 -12,0 12,0" fill={needleColor} />
        <Circle cy={-117} r={22} fill={colors.cream} />
        <Rect x={-11} y={-128} width={22} height={22} rx={2} fill={colors.night} />
        <Rect x={-11} y={-123} width={22} height={4} fill={colors.accent} />
      </G>
      <Circle r={7} fill={colors.night} stroke={needleColor} strokeWidth={3} />
    </Svg>
  );
});
