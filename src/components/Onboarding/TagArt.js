import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {typography, useColors} from 'theme';
import {useStyles} from './styles';

const SHARE_OF_SCREEN = 0.24;

const figures = {fontFamily: typography.money.fontFamily, textAnchor: 'middle'};

/** A price tag in a viewfinder, with its chip. */
export const TagArt = () => {
  const styles = useStyles();
  const colors = useColors();
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  return (
    <View aria-hidden style={[styles.art, {height}]}>
      <Svg width="100%" height="100%" viewBox="0 0 300 180">
        <Path
          d="M40 50V34a12 12 0 0 1 12-12h16M232 22h16a12 12 0 0 1 12 12v16M260 130v16a12 12 0 0 1-12 12h-16M68 158H52a12 12 0 0 1-12-12v-16"
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G transform="rotate(-6 150 80)">
          <Path
            d="M98 44h118a8 8 0 0 1 8 8v56a8 8 0 0 1-8 8H98L68 80z"
            fill={colors.card}
          />
          <Circle cx={92} cy={80} r={5} fill={colors.tint} />
          <Text x={160} y={92} fontSize={32} fill={colors.text} {...figures}>
            ¥1,850
          </Text>
        </G>
        <Rect
          x={128}
          y={106}
          width={104}
          height={38}
          rx={10}
          fill={colors.accent}
        />
        <Text x={180} y={133} fontSize={22} fill={colors.onAccent} {...figures}>
          €10.00
        </Text>
      </Svg>
    </View>
  );
};
