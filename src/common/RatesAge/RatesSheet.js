import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useNow} from 'hooks/useNow';
import strings from 'localization';
import {selectRefreshing} from 'store/rates/selectors';
import {refreshRequested} from 'store/rates/slice';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {Caption, Text} from '../Text/Text';
import {RefreshTrouble} from './RefreshTrouble';

const text = strings.rates;

export const RatesSheet = ({stamp, onClose}) => {
  const dispatch = useDispatch();
  const now = useNow();
  const refreshing = useSelector(selectRefreshing);
  return (
    <Sheet title={text.title} onClose={onClose}>
      {stamp.parts.map(({code, date, source, fetchedAt}) => (
        <View key={code}>
          <Text variant="label">{text.published(code, date)}</Text>
          <Caption>{text.source[source]}</Caption>
          <Caption>{text.fetched(fetchedAt, now)}</Caption>
        </View>
      ))}
      <Caption>{text.reference}</Caption>
      <RefreshTrouble />
      <Button
        icon="refresh"
        title={text.refresh}
        busy={refreshing}
        onPress={() => dispatch(refreshRequested())}
      />
    </Sheet>
  );
};
