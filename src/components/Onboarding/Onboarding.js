import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {RowGroup} from 'common/Card/Card';
import {CurrencyRow} from 'common/CurrencyPicker/CurrencyPicker';
import {Screen} from 'common/Screen/Screen';
import {Caption, Text} from 'common/Text/Text';
import {currencyOfRegion} from 'engine/money/currencies';
import {useServices} from 'hooks/useServices';
import strings from 'localization';
import {onboardingFinished, withSide} from 'store/settings/slice';
import {useStyles} from './styles';

const text = strings.onboarding;

export const Onboarding = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {device} = useServices();
  const [pair, setPair] = useState(() =>
    withSide(
      {from: 'EUR', to: 'USD'},
      'to',
      currencyOfRegion(device.region) ?? 'USD',
    ),
  );
  const finish = () =>
    dispatch(onboardingFinished({...pair, translationLang: 'en'}));
  return (
    <Screen footer={<Button title={text.start} onPress={finish} />}>
      <View style={styles.welcome}>
        <Text role="heading" variant="title">
          {text.title}
        </Text>
        <Text tone="muted">{text.intro}</Text>
      </View>
      <RowGroup>
        <CurrencyRow
          title={text.homeCurrency}
          value={pair.to}
          onChange={code => setPair(withSide(pair, 'to', code))}
        />
        <CurrencyRow
          title={text.sourceCurrency}
          value={pair.from}
          onChange={code => setPair(withSide(pair, 'from', code))}
        />
      </RowGroup>
      <Caption>{text.next}</Caption>
    </Screen>
  );
};
