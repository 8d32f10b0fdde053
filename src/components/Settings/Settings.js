import {useEffect} from 'react';
import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {RowGroup} from 'common/Card/Card';
import {CurrencyRow} from 'common/CurrencyPicker/CurrencyPicker';
import {RefreshTrouble} from 'common/RatesAge/RefreshTrouble';
import {Row, SwitchRow} from 'common/Row/Row';
import {Screen} from 'common/Screen/Screen';
import {Caption, Heading} from 'common/Text/Text';
import {LanguageRow} from 'common/Translation/LanguageRow';
import {useNow} from 'hooks/useNow';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {packsRequested, selectPacks} from 'store/packs/slice';
import {selectBillingBusy, selectEntitlement} from 'store/premium/selectors';
import {paywallClosed, restoreRequested} from 'store/premium/slice';
import {selectFetchedAt, selectRefreshing} from 'store/rates/selectors';
import {refreshRequested} from 'store/rates/slice';
import {selectSettings} from 'store/settings/selectors';
import {
  bgRefreshSet,
  homeCurrencyChosen,
  sourceCurrencyChosen,
  translationLangChosen,
} from 'store/settings/slice';
import {BillingFailure} from '../Paywall/BillingFailure';
import {styles} from './styles';

const text = strings.settings;

const Section = ({title, children}) => (
  <>
    <Heading style={styles.heading}>{title}</Heading>
    <RowGroup>{children}</RowGroup>
  </>
);

const RefreshRow = () => {
  const dispatch = useDispatch();
  const now = useNow();
  const fetchedAt = useSelector(selectFetchedAt);
  const refreshing = useSelector(selectRefreshing);
  return (
    <Row
      icon="refresh"
      title={strings.rates.refresh}
      detail={
        fetchedAt ? strings.rates.fetched(fetchedAt, now) : strings.rates.never
      }
      end={
        refreshing && (
          <ActivityIndicator aria-label={strings.rates.refreshing} />
        )
      }
      onPress={() => dispatch(refreshRequested())}
    />
  );
};

const RestoreRow = () => {
  const dispatch = useDispatch();
  const busy = useSelector(selectBillingBusy);
  return (
    <Row
      icon="restore"
      title={strings.paywall.restore}
      end={
        busy === 'restore' && (
          <ActivityIndicator aria-label={strings.common.loading} />
        )
      }
      onPress={() => dispatch(restoreRequested())}
    />
  );
};

export const Settings = ({navigation}) => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const entitlement = useSelector(selectEntitlement);
  const {listing, byLang} = useSelector(selectPacks);
  const readyPacks = Object.values(byLang).filter(
    pack => pack.status === 'ready',
  );
  const send = action => value => dispatch(action(value));
  const open = route => () => navigation.navigate(route);
  useEffect(() => {
    dispatch(packsRequested());
  }, [dispatch]);
  // A failed restore is shown only until the user leaves.
  useEffect(
    () => navigation.addListener('blur', () => dispatch(paywallClosed())),
    [dispatch, navigation],
  );

  return (
    <Screen tab title={strings.tabs.Settings}>
      <Section title={text.currencies}>
        <CurrencyRow
          title={text.homeCurrency}
          value={settings.homeCurrency}
          onChange={send(homeCurrencyChosen)}
        />
        <CurrencyRow
          title={text.sourceCurrency}
          value={settings.defaultSourceCurrency}
          onChange={send(sourceCurrencyChosen)}
        />
      </Section>
      <Section title={text.translation}>
        <LanguageRow
          value={settings.translationLang}
          onChange={send(translationLangChosen)}
        />
        <Row
          icon="package-down"
          title={strings.translation.packs}
          detail={
            listing === 'ready' &&
            strings.translation.packsReady(readyPacks.length)
          }
          onPress={open(ROUTE.languagePacks)}
        />
      </Section>
      <Section title={text.rates}>
        <RefreshRow />
        <SwitchRow
          icon="clock-outline"
          title={text.bgRefresh}
          detail={text.bgRefreshDetail}
          value={settings.bgRefresh}
          onChange={send(bgRefreshSet)}
        />
      </Section>
      <RefreshTrouble />
      <Caption>{text.ratesSource}</Caption>
      <Section title={text.premium}>
        <Row
          icon="crown-outline"
          title={text.premium}
          detail={strings.paywall.status(entitlement)}
          onPress={open(ROUTE.paywall)}
        />
        <RestoreRow />
      </Section>
      <BillingFailure />
      <Section title={text.about}>
        <Row
          icon="shield-check-outline"
          title={text.privacy}
          detail={text.privacyNote}
        />
        <Row
          icon="book-open-outline"
          title={text.credits}
          onPress={open(ROUTE.credits)}
        />
      </Section>
    </Screen>
  );
};
