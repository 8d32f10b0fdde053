// The library calls these as plain functions and draws a bitmap, so there are no hooks or fragments.
import {PixelRatio} from 'react-native';
import {FlexWidget, TextWidget} from 'react-native-android-widget';
import {radius, space, typography} from 'theme';
import {LINK_PREFIX, WATCHLIST_PATH} from './places';

// What one row and the note take at the normal text size, in dp.
const ROW = {width: 170, height: 28};
const NOTE_HEIGHT = 18;

/** The user's text size, or as much of it as fits: a widget cannot scroll or grow. */
const scaleToFit = ({rows}, width, height) =>
  Math.min(
    PixelRatio.getFontScale(),
    (width - 2 * space.md) / ROW.width,
    (height - 2 * space.xs) / (rows.length * ROW.height + NOTE_HEIGHT),
  );

const Label = ({text, type, color, scale}) => (
  <TextWidget
    text={text}
    maxLines={1}
    truncate="END"
    allowFontScaling={false}
    style={{
      fontFamily: type.fontFamily,
      fontSize: type.fontSize * scale,
      color,
    }}
  />
);

const FILL = {width: 'match_parent', height: 'match_parent'};
const LINE = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
};

export const AndroidPanel = ({panel, width, height, colors}) => {
  const scale = scaleToFit(panel, width, height);
  const label = (text, type, color) => (
    <Label text={text} type={type} color={color} scale={scale} />
  );
  const ground = {
    ...FILL,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: LINK_PREFIX + WATCHLIST_PATH}}
      accessibilityLabel={panel.spoken}
      style={ground}>
      {panel.rows.map(({pair, rate}) => (
        <FlexWidget key={pair} style={LINE}>
          {label(pair, typography.caption, colors.text)}
          {label(rate, typography.heading, colors.accent)}
        </FlexWidget>
      ))}
      {label(panel.note, typography.tag, colors.muted)}
    </FlexWidget>
  );
};
