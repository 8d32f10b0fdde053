import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, IconButton} from 'common/Button/Button';
import {ConfirmDialog} from 'common/ConfirmDialog/ConfirmDialog';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {alertActivated, alertDeleted, alertPaused} from 'store/alerts/slice';
import {toastShown} from 'store/app/slice';
import {limitReached} from 'store/premium/slice';

const text = strings.alerts;

/** An alert's `condition` in words, and a `name` for an action that tells it from other alerts. */
export const useAlertWords = ({pair, direction, target}) => {
  const condition = text.condition(direction, useNumbers().number(target));
  return {condition, name: action => text.named(action, pair, condition)};
};

const nextStep = ({id, state, locked}) => {
  if (locked) {
    return [
      strings.watchlist.unlock,
      'lock-open-outline',
      limitReached({limit: 'alerts'}),
    ];
  }
  return state === 'active'
    ? [text.pause, 'pause', alertPaused(id)]
    : [
        text.activate[state],
        state === 'paused' ? 'play' : 'restart',
        alertActivated(id),
      ];
};

/** Pause, resume, reactivate or unlock, whichever comes next. */
export const StateButton = ({alert}) => {
  const dispatch = useDispatch();
  const {name} = useAlertWords(alert);
  const [title, icon, action] = nextStep(alert);
  return (
    <Button
      kind="plain"
      icon={icon}
      title={title}
      label={name(title)}
      onPress={() => dispatch(action)}
    />
  );
};

export const DeleteButton = ({alert}) => {
  const dispatch = useDispatch();
  const {condition, name} = useAlertWords(alert);
  const [confirming, setConfirming] = useState(false);
  const remove = () => {
    dispatch(alertDeleted(alert.id));
    dispatch(toastShown({type: 'success', text: text.deleted}));
  };
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        label={name(text.delete)}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={text.deleteTitle}
          text={text.deleteText(alert.pair, condition)}
          confirm={strings.common.delete}
          onConfirm={remove}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};
