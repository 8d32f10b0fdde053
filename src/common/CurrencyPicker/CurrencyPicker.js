import {useState} from 'react';
import {currencyInfo} from 'engine/money/currencies';
import strings from 'localization';
import {Row} from '../Row/Row';
import {Sheet} from '../Sheet/Sheet';
import {CurrencyList} from './CurrencyList';
import {CurrencyMark} from './CurrencyMark';

export const CurrencySheet = ({title, selected, onPick, onClose}) => (
  <Sheet tall title={title} onClose={onClose}>
    <CurrencyList
      selected={selected}
      onPick={code => {
        onPick(code);
        onClose();
      }}
    />
  </Sheet>
);

export const ChosenCurrency = ({code, ...props}) => (
  <Row
    start={<CurrencyMark code={code} />}
    detail={strings.currency.named(currencyInfo(code).name, code)}
    {...props}
  />
);

/** A row that shows a currency and opens the list to change it. */
export const CurrencyRow = ({title, value, onChange}) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChosenCurrency
        title={title}
        code={value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CurrencySheet
          title={title}
          selected={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
