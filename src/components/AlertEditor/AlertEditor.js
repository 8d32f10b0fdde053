import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {ConfirmDialog} from 'common/ConfirmDialog/ConfirmDialog';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {Screen} from 'common/Screen/Screen';
import {useClose} from 'hooks/useClose';
import strings from 'localization';
import {alertSubmitted} from 'store/alerts/slice';
import {toastShown} from 'store/app/slice';
import {AlertCard} from '../Alerts/AlertCard';
import {useSeen} from '../Alerts/useSeen';
import {Outlook} from './Outlook';
import {PairHeader} from './PairHeader';
import {TargetForm} from './TargetForm';
import {useDraft} from './useDraft';

const text = strings.alertEditor;

/** Route params: the `alertId` to edit, or the `pair` for a new alert, or neither. */
export const AlertEditor = ({navigation, route}) => {
  const dispatch = useDispatch();
  const close = useClose();
  const draft = useDraft(route.params);
  const {id, pair, direction, target, saved, changed} = draft;
  const existing = Boolean(route.params?.alertId);
  const [tried, setTried] = useState(false);
  const [submitted, setSubmitted] = useState(null);
  const [leaving, setLeaving] = useState(null);
  useSeen(useMemo(() => (saved?.unseen ? [id] : []), [id, saved?.unseen]));

  // At a free limit the save goes through later, after a purchase.
  const stored =
    Boolean(saved) &&
    !changed &&
    submitted?.pair === pair &&
    submitted.target === target &&
    submitted.direction === direction;
  const deleted = existing && !saved;
  // Before the effect below, so that it has let go by the time that one closes the screen.
  usePreventRemove(changed && !deleted, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (stored) {
      dispatch(toastShown({type: 'success', text: text.saved}));
    }
    if (stored || deleted) {
      close();
    }
  }, [close, deleted, dispatch, stored]);

  const save = () => {
    setTried(true);
    if (!draft.error) {
      setSubmitted({pair, direction, target});
      dispatch(alertSubmitted({id, pair, direction, target}));
    }
  };
  const editable = !saved?.locked;
  const triggered = saved?.state === 'triggered';
  return (
    <Screen
      title={existing ? text.title.edit : text.title.new}
      onBack={close}
      footer={
        editable && (
          <Button
            title={triggered ? text.saveAndReactivate : text.save}
            onPress={save}
          />
        )
      }>
      {existing && saved && <AlertCard alert={saved} editable={false} />}
      <MissingRates pair={pair} />
      {editable && (
        <Card>
          <PairHeader draft={draft} />
          <TargetForm draft={draft} required={tried} />
        </Card>
      )}
      {draft.rate !== null && <Outlook draft={draft} />}
      {leaving && (
        <ConfirmDialog
          title={text.discardTitle}
          text={text.discardText}
          confirm={text.discard}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
};
