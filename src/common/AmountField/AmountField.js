import {currencyInfo} from 'engine/money/currencies';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {fontScale} from 'theme';
import {Field} from '../Field/Field';
import {Text} from '../Text/Text';

// As many characters, with the sign, as fit a small phone in each type.
const FIT = {large: 10, small: 16};

/** An input for money. It names what is wrong, and echoes back a number like "1,250". */
export const AmountField = ({currency, value, required, ...props}) => {
  const numbers = useNumbers();
  const typed = numbers.parse(value);
  const showError = typed.error && (required || typed.error !== 'empty');
  const sign = currencyInfo(currency).localSymbol;
  const length = (value.length + sign.length) * fontScale();
  return (
    <Field
      large={length <= FIT.large}
      inputMode="decimal"
      placeholder="0"
      value={value}
      start={
        // The sign gives way, since a hidden first digit reads as another amount.
        length <= FIT.small && (
          <Text aria-hidden variant="heading" tone="muted">
            {sign}
          </Text>
        )
      }
      error={showError && strings.typedNumber[typed.error]}
      hint={
        typed.ambiguous &&
        strings.typedNumber.understoodAs(numbers.typed(typed.value))
      }
      {...props}
    />
  );
};
