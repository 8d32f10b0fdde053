import {useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {Row} from 'common/Row/Row';
import {Heading} from 'common/Text/Text';
import {crossRate} from 'engine/money/convert';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {selectRateTable} from 'store/rates/selectors';
import {selectPairs} from 'store/watchlist/selectors';
import {styles} from './styles';

const text = strings.pairPicker;

export const Favorites = ({active, onPick}) => {
  const numbers = useNumbers();
  const rates = useSelector(selectRateTable);
  const pairs = useSelector(selectPairs).filter(pair => !pair.locked);
  return (
    pairs.length > 0 && (
      <>
        <Heading style={styles.heading}>{text.favorites}</Heading>
        {pairs.map(({id, from, to}) => {
          const rate = crossRate(rates, from, to);
          return (
            <Row
              key={id}
              icon="star"
              title={strings.currency.pair({from, to})}
              detail={
                rate && strings.converter.rate({from, to}, numbers.rate(rate))
              }
              end={
                from === active.from &&
                to === active.to && <Icon name="check" tone="accent" />
              }
              onPress={() => onPick({from, to})}
            />
          );
        })}
        <Heading style={styles.heading}>{text.all}</Heading>
      </>
    )
  );
};
