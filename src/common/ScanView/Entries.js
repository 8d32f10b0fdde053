import {View} from 'react-native';
import strings from 'localization';
import {Button} from '../Button/Button';
import {Pill} from '../Pill/Pill';
import {Caption, Money, Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

const text = strings.price;

/** The translation, with the original beneath it. */
export const Names = ({original, translated}) => (
  <>
    <Text variant="label">{translated ?? original}</Text>
    {translated ? <Caption>{original}</Caption> : null}
  </>
);

export const ItemEntry = ({item, words, onEdit, onCorrect}) => {
  const styles = useStyles();
  const Frame = onEdit ? Touchable : View;
  const asPrinted = [words.original, words.qualifier].filter(Boolean).join(' ');
  return (
    <>
      <Frame
        testID="scan-item"
        onPress={onEdit && (() => onEdit(item))}
        style={styles.item}>
        <View style={styles.names}>
          <Names
            original={item.label ?? asPrinted}
            translated={item.translatedText}
          />
        </View>
        <View style={styles.amounts}>
          {words.converted ? (
            <Money tone="accent">{words.converted}</Money>
          ) : (
            <Caption>{text.noRate}</Caption>
          )}
          {item.label ? <Caption>{asPrinted}</Caption> : null}
        </View>
      </Frame>
      {item.edited && <Pill icon="pencil-outline" text={text.edited} />}
      {words.doubt && (
        <View style={styles.marks}>
          <Pill
            tone="warning"
            icon="help-circle-outline"
            text={words.doubt}
            style={styles.mark}
          />
          {onCorrect && words.alternative && (
            <Button
              kind="plain"
              title={text.useInstead(words.alternative)}
              onPress={() => onCorrect(item, {amount: item.guess.alternative})}
            />
          )}
        </View>
      )}
    </>
  );
};
