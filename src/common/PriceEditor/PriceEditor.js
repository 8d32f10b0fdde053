import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {currencyInfo} from 'engine/money/currencies';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {space} from 'theme';
import {AmountField} from '../AmountField/AmountField';
import {Button} from '../Button/Button';
import {CurrencyList} from '../CurrencyPicker/CurrencyList';
import {ChosenCurrency} from '../CurrencyPicker/CurrencyPicker';
import {Sheet} from '../Sheet/Sheet';
import {Caption} from '../Text/Text';

const text = strings.price;

const styles = StyleSheet.create({row: {marginHorizontal: -space.lg}});

/** Corrects one item. `onChange` gets {amount, currency} or {removed: true}. */
export const PriceEditor = ({item, onChange, onClose}) => {
  const numbers = useNumbers();
  const [typed, setTyped] = useState(
    numbers.typed(
      item.amount,
      Number.isInteger(item.amount) ? 0 : currencyInfo(item.currency).digits,
    ),
  );
  const [currency, setCurrency] = useState(item.currency);
  const [choosing, setChoosing] = useState(false);
  const {value: amount, error} = numbers.parse(typed);
  const finish = change => {
    onChange(change);
    onClose();
  };
  // Done on a doubtful price confirms it. On any other it changes nothing.
  const untouched =
    amount === item.amount &&
    currency === item.currency &&
    !item.guess &&
    !item.incomplete;
  const submit = () =>
    untouched ? onClose() : !error && finish({amount, currency});
  if (choosing) {
    return (
      <Sheet tall title={text.currency} onClose={() => setChoosing(false)}>
        <CurrencyList
          selected={currency}
          onPick={code => {
            setCurrency(code);
            setChoosing(false);
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={text.edit} onClose={onClose}>
      <Caption>
        {text.readAs([item.label, item.priceText].filter(Boolean).join(' '))}
      </Caption>
      <AmountField
        required
        selectTextOnFocus
        label={text.amount}
        currency={currency}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <View style={styles.row}>
        <ChosenCurrency
          title={text.currency}
          code={currency}
          onPress={() => setChoosing(true)}
        />
      </View>
      <Button
        title={strings.common.done}
        disabled={Boolean(error)}
        onPress={submit}
      />
      <Button
        kind="plain"
        title={text.notAPrice}
        onPress={() => finish({removed: true})}
      />
    </Sheet>
  );
};
