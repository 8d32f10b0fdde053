import {memo, useEffect} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/Button';
import {Caption, Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {usePriceText} from 'hooks/usePriceText';
import {useThumbnail} from 'hooks/useThumbnail';
import strings from 'localization';
import {savedScanRequested} from 'store/history/slice';
import {historyTime} from './historyTime';
import {useStyles} from './styles';

const text = strings.history;

const Summary = ({scan, onPress}) => {
  const styles = useStyles();
  const uri = useThumbnail(scan.imageThumbPath);
  const wordsOf = usePriceText(scan.targetCurrency);
  const translateOn = useSelector(state => state.settings.translateOn);
  const [first] = scan.items;
  const words = first && wordsOf(first);
  const name = (translateOn && first?.translatedText) || first?.label;
  return (
    <Touchable testID="saved-scan" onPress={onPress} style={styles.open}>
      <View aria-hidden style={styles.thumbnail}>
        {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.texts}>
        <Text variant="label">
          {text.summary(
            scan.items.length,
            words && [words.both, words.qualifier].filter(Boolean).join(' '),
          )}
        </Text>
        {words?.doubt && <Caption tone="warning">{words.doubt}</Caption>}
        {name ? <Caption numberOfLines={1}>{name}</Caption> : null}
        <Caption>{historyTime(scan.createdAt)}</Caption>
      </View>
    </Touchable>
  );
};

/** Reads its own scan, so that only the rows near the screen touch storage. */
export const HistoryRow = memo(({scanKey, onOpen, onDelete}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const scan = useSelector(state => state.history.scans[scanKey]);
  useEffect(() => {
    dispatch(savedScanRequested(scanKey));
  }, [dispatch, scanKey]);
  if (!scan) {
    return <View style={styles.row} />;
  }
  const readable = scan !== 'unreadable';
  return (
    <View style={styles.row}>
      {readable ? (
        <Summary scan={scan} onPress={() => onOpen(scanKey)} />
      ) : (
        <Text tone="muted" style={styles.unreadable}>
          {text.unreadable}
        </Text>
      )}
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        label={
          readable
            ? text.delete(historyTime(scan.createdAt))
            : text.deleteUnreadable
        }
        onPress={() => onDelete(scanKey)}
      />
    </View>
  );
});
