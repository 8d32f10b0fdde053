import {currencyInfo} from 'engine/money/currencies';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {Field} from '../Field/Field';
import {Text} from '../Text/Text';

/** An input for money. It names what is wrong, and echoes back a number like "1,250". */
export const AmountField = ({currency, value, required, ...props}) => {
  const numbers = useNumbers();
  const typed = numbers.parse(value);
  const showError = typed.error && (required || typed.error !== 'empty');
  return (
    <Field
      large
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
