import {Fragment} from 'react';
import {Text, View} from 'react-native';
import {size} from 'theme';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

export const at = ({x, y, width, height}) => ({left: x, top: y, width, height});

// The tag's form already holds the user's text size.
const TagText = ({tag, style}) => (
  <Text
    numberOfLines={1}
    allowFontScaling={false}
    style={[style, {fontSize: tag.fontSize, lineHeight: tag.height}]}>
    {tag.text}
  </Text>
);

const Chip = ({tag, onPress}) => {
  const {doubt, spoken} = tag.words;
  const style = [
    styles.tag,
    styles.chip,
    doubt && styles.doubtChip,
    at(tag.rect),
  ];
  const text = (
    <TagText tag={tag} style={[styles.chipText, doubt && styles.doubtText]} />
  );
  return onPress ? (
    <Touchable
      testID="price-chip"
      label={spoken}
      hitSlop={Math.max(0, size.touch - tag.height) / 2}
      onPress={() => onPress(tag.item)}
      style={style}>
      {text}
    </Touchable>
  ) : (
    <View
      testID="price-chip"
      accessible
      role="img"
      aria-label={spoken}
      style={style}>
      {text}
    </View>
  );
};

/** Draws the tags of `useTags`. Without `onPress` the chips are only to look at. */
export const PriceOverlay = ({tags, onPress}) => (
  <View style={styles.layer}>
    {tags.map(tag =>
      tag.item ? (
        <Fragment key={tag.id}>
          <View
            testID="price-outline"
            style={[
              styles.outline,
              tag.words.doubt && styles.doubtOutline,
              at(tag.box),
            ]}
          />
          <Chip tag={tag} onPress={onPress} />
        </Fragment>
      ) : (
        <View
          key={tag.id}
          testID="translation-tag"
          style={[styles.tag, styles.inert, styles.translation, at(tag.rect)]}>
          <TagText tag={tag} style={styles.translationText} />
        </View>
      ),
    )}
  </View>
);
