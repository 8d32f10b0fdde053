import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useMemo} from 'react';
import {SectionList, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useNumbers} from 'hooks/useNumbers';
import {usePriceText} from 'hooks/usePriceText';
import {useTranslations} from 'hooks/useTranslations';
import strings from 'localization';
import {textsOf} from 'store/scan/selectors';
import {Banner} from '../Banner/Banner';
import {Caption, Heading} from '../Text/Text';
import {TranslationNotice} from '../Translation/TranslationNotice';
import {ItemEntry, Names} from './Entries';
import {Picture} from './Picture';
import {useStyles} from './styles';

const text = strings.scanResult;

/** Today's translation where there is one, else the one that the scan was saved with. */
const useTranslated = scan => {
  const translateOn = useSelector(state => state.settings.translateOn);
  const translations = useTranslations(textsOf(scan), scan.sourceCurrency);
  return useMemo(() => {
    const translated = (entry, id, original) => ({
      ...entry,
      id,
      translatedText: translateOn
        ? (translations.byText.get(original) ?? entry.translatedText ?? null)
        : null,
    });
    const items = scan.items.map((item, id) =>
      translated(item, id, item.label),
    );
    const lines = scan.lines.map((line, id) => translated(line, id, line.text));
    return {
      translations,
      items,
      lines,
      any: [...items, ...lines].some(entry => entry.translatedText),
    };
  }, [scan, translateOn, translations]);
};

/** A scan's picture, prices and other text. With `onEdit` and `onCorrect` it can be corrected. */
export const ScanView = ({
  scan,
  uri,
  reading,
  onEdit,
  onCorrect,
  action,
  children,
}) => {
  const styles = useStyles();
  const numbers = useNumbers();
  const wordsOf = usePriceText(scan.targetCurrency);
  const {translations, items, lines, any} = useTranslated(scan);
  const pair = {from: scan.sourceCurrency, to: scan.targetCurrency};
  const rate =
    scan.rateDate &&
    text.rateOn(
      strings.converter.rate(pair, numbers.rate(scan.rateUsed)),
      format(parseISO(scan.rateDate), 'd MMM yyyy'),
    );
  const sections = [
    {
      key: 'items',
      title: reading ? text.pricesToCome : text.prices(items.length),
      note: rate,
      action,
      data: items,
    },
    {
      key: 'lines',
      title: text.otherText,
      data: lines.filter(line => !line.inItem),
    },
  ].filter(section => section.data.length > 0 || section.action);

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      keyExtractor={entry => String(entry.id)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Picture
            scan={scan}
            uri={uri}
            items={items}
            lines={lines}
            onEdit={onEdit}
          />
          {children}
          {scan.unreadable && (
            <Banner
              tone="muted"
              icon="text-recognition"
              text={text.unreadable}
            />
          )}
          {/* The few glyphs left of such a page do not tell its language. */}
          {!any && !scan.unreadable && (
            <TranslationNotice translations={translations} />
          )}
        </View>
      }
      renderSectionHeader={({section}) => (
        <View style={styles.section}>
          <View style={styles.marks}>
            <Heading>{section.title}</Heading>
            {section.action}
          </View>
          {section.note && <Caption>{section.note}</Caption>}
        </View>
      )}
      renderItem={({item: entry, index, section}) => (
        <View
          style={[
            styles.entry,
            index === 0 && styles.first,
            index === section.data.length - 1 && styles.last,
          ]}>
          {section.key === 'items' ? (
            <ItemEntry
              item={entry}
              words={wordsOf(entry)}
              onEdit={onEdit}
              onCorrect={onCorrect}
            />
          ) : (
            <Names original={entry.text} translated={entry.translatedText} />
          )}
        </View>
      )}
      ListFooterComponent={
        any ? (
          <Caption style={styles.footnote}>
            {strings.translation.approximate}
          </Caption>
        ) : null
      }
    />
  );
};
