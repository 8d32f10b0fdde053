import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AmountField} from 'common/AmountField/AmountField';
import {IconButton} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {PairChip} from 'common/PairChip/PairChip';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {RatesAge} from 'common/RatesAge/RatesAge';
import {Screen} from 'common/Screen/Screen';
import {Caption} from 'common/Text/Text';
import {convert, crossRate} from 'engine/money/convert';
import {currencyInfo} from 'engine/money/currencies';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {selectRateTable} from 'store/rates/selectors';
import {selectActivePair} from 'store/settings/selectors';
import {Result} from './Result';
import {useStyles} from './styles';

const text = strings.converter;

export const Converter = () => {
  const styles = useStyles();
  const numbers = useNumbers();
  const pair = useSelector(selectActivePair);
  const rates = useSelector(selectRateTable);
  const [typed, setTyped] = useState('');
  const {from, to} = pair;
  const rate = crossRate(rates, from, to);
  const {value = 0, error} = numbers.parse(typed);
  const converted =
    error && error !== 'empty' ? null : convert(value, rates, from, to);

  return (
    <Screen tab title={strings.tabs.Converter}>
      <View style={styles.bar}>
        <PairChip />
        <RatesAge pair={pair} />
      </View>
      <MissingRates pair={pair} />
      <Card>
        <AmountField
          label={text.amountIn(currencyInfo(from).name)}
          currency={from}
          value={typed}
          onChangeText={setTyped}
          end={
            typed !== '' && (
              <IconButton
                icon="close-circle"
                tone="muted"
                label={text.clear}
                onPress={() => setTyped('')}
              />
            )
          }
        />
        <View style={styles.result}>
          <Caption>{text.resultIn(currencyInfo(to).name)}</Caption>
          <Result
            text={
              converted === null ? '—' : numbers.converted(converted, to, value)
            }
          />
          {rate !== null && (
            <Caption>{text.rate(pair, numbers.rate(rate))}</Caption>
          )}
        </View>
      </Card>
    </Screen>
  );
};
