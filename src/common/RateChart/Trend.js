import {useId} from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {useColors} from 'theme';

/** Draws the result of `plot`, with a dot on `spot` and the target as a dashed line. */
export const Trend = ({shape, size, spot = shape.spots.at(-1)}) => {
  const colors = useColors();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  return (
    <Svg aria-hidden pointerEvents="none" {...size}>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={shape.area} fill={`url(#${fade})`} />
      <Path
        d={shape.line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {shape.targetY !== null && (
        <Line
          testID="target-line"
          x1={0}
          x2={size.width}
          y1={shape.targetY}
          y2={shape.targetY}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      )}
      <Circle
        cx={spot.x}
        cy={spot.y}
        r={4.5}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2}
      />
    </Svg>
  );
};
