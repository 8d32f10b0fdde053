import {currencyInfo} from 'engine/money/currencies';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {fontScale} from 'theme';
import {Field} from '../Field/Field';
import {Text} from '../Text/Text';

// As many as fit a small phone in the large type.
const LARGE_DIGITS = 9;

/** An input for money. It names what is wrong, and echoes back a number like "1,250". */
export const AmountField = ({currency, value, required, ...props}) => {
  const numbers = useNumbers();
  const typed = numbers.parse(value);
  const showError = typed.error && (required || typed.error !== 'empty');
  return (
    <Field
      large={value.length * fontScale() <= LARGE_DIGITS}
      inputMode="decimal"
      placeholder="0"
      value={value}
      start={
        <Text aria-hidden variant="heading" tone="muted">
          {currencyInfo(currency).localSymbol}
        </Text>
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
