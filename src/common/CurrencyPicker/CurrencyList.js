import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {currencyInfo, searchCurrencies} from 'engine/money/currencies';
import strings from 'localization';
import {selectRateTable} from 'store/rates/selectors';
import {space} from 'theme';
import {Field} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Placard} from '../Placard/Placard';
import {Row} from '../Row/Row';
import {CurrencyMark} from './CurrencyMark';

// What travelers meet most leads the list, so that most need no search.
const POPULAR = [
  'EUR',
  'USD',
  'GBP',
  'JPY',
  'CHF',
  'THB',
  'CNY',
  'AUD',
  'CAD',
  'MXN',
  'KRW',
  'TRY',
];

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});

/** Every currency under a search field. `header` shows until the user searches. */
export const CurrencyList = ({selected, onPick, header}) => {
  const [query, setQuery] = useState('');
  const rates = useSelector(selectRateTable);
  const searching = query.trim() !== '';
  const codes = useMemo(() => {
    const found = searchCurrencies(query);
    return searching
      ? found
      : [...new Set([selected, ...POPULAR, ...found])].filter(Boolean);
  }, [query, searching, selected]);

  const renderItem = ({item: code}) => (
    <Row
      start={<CurrencyMark code={code} />}
      title={currencyInfo(code).name}
      detail={
        rates.EUR && !rates[code] ? strings.currency.withoutRate(code) : code
      }
      end={code === selected && <Icon name="check" tone="accent" />}
      label={strings.currency.option(
        currencyInfo(code).name,
        code,
        code === selected,
      )}
      onPress={() => onPick(code)}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <Field
          label={strings.currency.search}
          value={query}
          onChangeText={setQuery}
          maxLength={60}
          autoCapitalize="none"
          start={<Icon name="magnify" tone="muted" />}
        />
      </View>
      <FlatList
        data={codes}
        keyExtractor={code => code}
        renderItem={renderItem}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={searching ? null : header}
        ListEmptyComponent={
          <Placard
            icon="magnify"
            title={strings.currency.noMatch}
            text={strings.currency.noMatchHelp}
          />
        }
      />
    </>
  );
};
