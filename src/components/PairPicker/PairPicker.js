import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {CurrencyList} from 'common/CurrencyPicker/CurrencyList';
import {Screen} from 'common/Screen/Screen';
import {Segments} from 'common/Segments/Segments';
import strings from 'localization';
import {selectActivePair} from 'store/settings/selectors';
import {pairActivated, pairSideChosen} from 'store/settings/slice';
import {Favorites} from './Favorites';
import {styles} from './styles';

const text = strings.pairPicker;

export const PairPicker = ({navigation}) => {
  const dispatch = useDispatch();
  const pair = useSelector(selectActivePair);
  const [side, setSide] = useState('from');
  const choose = action => {
    dispatch(action);
    navigation.goBack();
  };
  return (
    <Screen title={text.title} onBack={navigation.goBack} scroll={false}>
      <Segments
        label={text.side}
        value={side}
        onChange={setSide}
        options={['from', 'to'].map(value => ({
          value,
          title: text[value](pair[value]),
        }))}
        style={styles.sides}
      />
      <CurrencyList
        selected={pair[side]}
        header={
          <Favorites
            active={pair}
            onPick={favorite => choose(pairActivated(favorite))}
          />
        }
        onPick={code => choose(pairSideChosen({side, code}))}
      />
    </Screen>
  );
};
