import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {RowGroup} from 'common/Card/Card';
import {CurrencyRow} from 'common/CurrencyPicker/CurrencyPicker';
import {Screen} from 'common/Screen/Screen';
import {Caption, Text} from 'common/Text/Text';
import {LanguageRow} from 'common/Translation/LanguageRow';
import {currencyOfRegion} from 'engine/money/currencies';
import {supportedLanguageOf} from 'engine/translation/languages';
import {useServices} from 'hooks/useServices';
import strings from 'localization';
import {onboardingFinished, withSide} from 'store/settings/slice';
import {useStyles} from './styles';
import {TagArt} from './TagArt';

const text = strings.onboarding;

export const Onboarding = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {camera, device, recognizer} = useServices();
  const [pair, setPair] = useState(() =>
    withSide(
      {from: 'EUR', to: 'USD'},
      'to',
      currencyOfRegion(device.region) ?? 'USD',
    ),
  );
  const [translationLang, setLanguage] = useState(
    supportedLanguageOf(device.languageTag),
  );
  const [asking, setAsking] = useState(false);
  useEffect(() => {
    // The models load while the user chooses. The Scanner reports a failure.
    recognizer.prepare().catch(() => {});
  }, [recognizer]);
  const choose = side => code => setPair(withSide(pair, side, code));
  const finish = async () => {
    setAsking(true);
    // Whatever the answer, the Scanner explains it.
    await Promise.allSettled([camera.requestPermission()]);
    dispatch(onboardingFinished({...pair, translationLang}));
  };
  return (
    <Screen
      footer={<Button title={text.start} busy={asking} onPress={finish} />}>
      <View style={styles.welcome}>
        <TagArt />
        <Text role="heading" variant="title">
          {text.title}
        </Text>
        <Text tone="muted">{text.intro}</Text>
      </View>
      <RowGroup>
        <CurrencyRow
          title={strings.settings.homeCurrency}
          value={pair.to}
          onChange={choose('to')}
        />
        <CurrencyRow
          title={strings.settings.sourceCurrency}
          value={pair.from}
          onChange={choose('from')}
        />
        <LanguageRow value={translationLang} onChange={setLanguage} />
      </RowGroup>
      <Caption>{text.next}</Caption>
    </Screen>
  );
};
