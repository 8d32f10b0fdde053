import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {RateNow} from 'common/RateNow/RateNow';
import {RatesAge} from 'common/RatesAge/RatesAge';
import {Row} from 'common/Row/Row';
import {Sheet} from 'common/Sheet/Sheet';
import {Caption, Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {findPair, inverseOf} from 'engine/alerts/pairs';
import strings from 'localization';
import {selectPairs} from 'store/watchlist/selectors';
import {useStyles} from './styles';

const text = strings.alertEditor;

/** The usable favorites, then the draft's own pair and its inverse. */
const PairChoice = ({current, onPick, onClose}) => {
  const pairs = useSelector(selectPairs);
  const choices = [
    ...pairs.filter(pair => !pair.locked),
    ...[current, inverseOf(current)].filter(pair => !findPair(pairs, pair)),
  ];
  return (
    <Sheet title={text.pairs} onClose={onClose}>
      <View>
        {choices.map(({id, from, to}) => {
          const chosen = from === current.from && to === current.to;
          return (
            <Row
              key={from + to}
              title={strings.currency.pair({from, to})}
              detail={!id && text.joinsWatchlist}
              end={chosen && <Icon name="check" tone="accent" />}
              onPress={() => {
                if (!chosen) {
                  onPick({from, to});
                }
                onClose();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
};

export const PairHeader = ({draft}) => {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const {pair} = draft;
  return (
    <View style={styles.pairHeader}>
      <View style={styles.spread}>
        <Touchable
          label={text.changePair(pair)}
          onPress={() => setChoosing(true)}
          style={styles.pair}>
          <Text variant="heading">{strings.currency.pair(pair)}</Text>
          <Icon name="menu-down" />
        </Touchable>
        <RatesAge pair={pair} />
      </View>
      <RateNow rate={draft.rate} change={draft.change} />
      {!draft.isFavorite && <Caption>{text.joinsWatchlist}</Caption>}
      {choosing && (
        <PairChoice
          current={pair}
          // A target means nothing on another pair.
          onPick={picked => draft.update({pair: picked, typed: ''})}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
};
