import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Placard} from 'common/Placard/Placard';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {RatesAge} from 'common/RatesAge/RatesAge';
import {Caption} from 'common/Text/Text';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {selectIsPremium} from 'store/premium/selectors';
import {selectPairs, selectStalestPair} from 'store/watchlist/selectors';
import {pairMoved} from 'store/watchlist/slice';
import {PairCard} from './PairCard';
import {PairSheet} from './PairSheet';
import {useStyles} from './styles';

const text = strings.watchlist;

const Status = ({pairs}) => {
  const styles = useStyles();
  const premium = useSelector(selectIsPremium);
  const stalest = useSelector(selectStalestPair);
  const lapsed = pairs.some(pair => pair.locked);
  return (
    <View style={styles.status}>
      <MissingRates pair={stalest ?? pairs[0]} />
      {lapsed && <Banner tone="muted" icon="lock-outline" text={text.lapsed} />}
      <View style={styles.spread}>
        {stalest && <RatesAge pair={stalest} />}
        {!premium && !lapsed && <Caption>{text.used(pairs.length)}</Caption>}
      </View>
    </View>
  );
};

export const Pairs = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pairs = useSelector(selectPairs);
  const [openId, setOpenId] = useState(null);
  const open = pairs.find(pair => pair.id === openId);

  if (pairs.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.list}>
        <Placard icon="star-outline" title={text.emptyTitle} text={text.empty}>
          <Button
            title={text.addFirst}
            onPress={() => navigation.navigate(ROUTE.addPair)}
          />
        </Placard>
      </ScrollView>
    );
  }
  return (
    <>
      <ReorderableList
        data={pairs}
        keyExtractor={pair => pair.id}
        renderItem={({item}) => <PairCard pair={item} onOpen={setOpenId} />}
        onReorder={({from, to}) =>
          dispatch(pairMoved({id: pairs[from].id, index: to}))
        }
        ListHeaderComponent={<Status pairs={pairs} />}
        contentContainerStyle={styles.list}
      />
      {open && <PairSheet pair={open} onClose={() => setOpenId(null)} />}
    </>
  );
};
