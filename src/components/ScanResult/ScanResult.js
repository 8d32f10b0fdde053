import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/ConfirmDialog/ConfirmDialog';
import {CurrencySheet} from 'common/CurrencyPicker/CurrencyPicker';
import {OtherCurrency} from 'common/OtherCurrency/OtherCurrency';
import {Placard, Waiting} from 'common/Placard/Placard';
import {PriceEditor} from 'common/PriceEditor/PriceEditor';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {ScanView} from 'common/ScanView/ScanView';
import {Screen} from 'common/Screen/Screen';
import {TranslateToggle} from 'common/Translation/TranslateToggle';
import strings from 'localization';
import {selectDraft, selectOpenScan} from 'store/scan/selectors';
import {
  itemCorrected,
  saveRequested,
  scanClosed,
  scanPairChosen,
} from 'store/scan/slice';
import {withSide} from 'store/settings/slice';

const text = strings.scanResult;

const SaveButton = ({draft}) => {
  const dispatch = useDispatch();
  const saved = draft.save === 'saved';
  const titles = {reading: text.reading, priced: text.readingNames};
  return (
    <Button
      kind={saved ? 'secondary' : 'primary'}
      icon={saved ? 'check' : 'bookmark-outline'}
      title={titles[draft.status] ?? (saved ? text.saved : text.save)}
      busy={draft.status !== 'done' || draft.save === 'saving'}
      onPress={saved ? undefined : () => dispatch(saveRequested())}
    />
  );
};

const OpenScan = ({draft, navigation}) => {
  const dispatch = useDispatch();
  const scan = useSelector(selectOpenScan);
  const [editing, setEditing] = useState(null);
  const [choosing, setChoosing] = useState(false);
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(
    draft.corrections.length > 0 && draft.save === 'unsaved',
    ({data}) => setLeaving(data.action),
  );
  const chooseSource = code =>
    code !== draft.pair.from &&
    dispatch(scanPairChosen(withSide(draft.pair, 'from', code)));
  const correct = (item, change) => dispatch(itemCorrected({item, change}));

  return (
    <Screen
      title={text.title}
      onBack={navigation.goBack}
      action={<TranslateToggle />}
      scroll={false}
      footer={<SaveButton draft={draft} />}>
      <ScanView
        scan={scan}
        uri={draft.picture.uri}
        reading={draft.status === 'reading'}
        onEdit={setEditing}
        onCorrect={correct}
        action={
          <Button
            kind="plain"
            title={text.changeSource}
            onPress={() => setChoosing(true)}
          />
        }>
        {draft.status === 'done' && scan.items.length === 0 && (
          <Banner icon="magnify" text={text.noPrices} />
        )}
        <MissingRates pair={draft.pair} />
        <OtherCurrency
          code={draft.page.pageCurrency}
          pair={draft.pair}
          onSwitch={chooseSource}
        />
      </ScanView>
      {choosing && (
        <CurrencySheet
          title={text.changeSource}
          selected={draft.pair.from}
          onPick={chooseSource}
          onClose={() => setChoosing(false)}
        />
      )}
      {editing && (
        <PriceEditor
          item={editing}
          onChange={change => correct(editing, change)}
          onClose={() => setEditing(null)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title={text.discardTitle}
          text={text.discardText}
          confirm={text.discard}
          onConfirm={() => {
            setLeaving(null);
            navigation.dispatch(leaving);
          }}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
};

export const ScanResult = ({navigation}) => {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  useEffect(() => () => dispatch(scanClosed()), [dispatch]);

  if (draft?.picture && !draft.error) {
    return <OpenScan draft={draft} navigation={navigation} />;
  }
  return (
    <Screen title={text.title} onBack={navigation.goBack}>
      {draft?.error ? (
        <Placard
          icon="image-broken-variant"
          title={text.failedTitle}
          text={text.failed[draft.error] ?? text.failed.failed}>
          <Button title={text.backToScanner} onPress={navigation.goBack} />
        </Placard>
      ) : (
        <Waiting text={text.reading} />
      )}
    </Screen>
  );
};
