import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {useServices} from 'hooks/useServices';
import strings from 'localization';
import {selectBackgroundStatus, selectPermission} from 'store/alerts/selectors';
import {permissionRequested} from 'store/alerts/slice';
import {selectSettings} from 'store/settings/selectors';
import {bgRefreshSet} from 'store/settings/slice';

const NotificationsOff = () => {
  const text = strings.alerts.notifications;
  const dispatch = useDispatch();
  const {openSettings} = useServices().notifier;
  const ask = () => dispatch(permissionRequested());
  const banner = {
    unasked: {text: text.unasked, action: text.allow, onAction: ask},
    denied: openSettings
      ? {
          text: text.denied,
          action: strings.common.openSettings,
          onAction: openSettings,
        }
      : {
          text: text.deniedInBrowser,
          action: strings.common.retry,
          onAction: ask,
        },
  }[useSelector(selectPermission)];
  return banner ? <Banner icon="bell-off-outline" {...banner} /> : null;
};

const BackgroundOff = () => {
  const text = strings.alerts.background;
  const dispatch = useDispatch();
  const {openSettings} = useServices().background;
  const {bgRefresh} = useSelector(selectSettings);
  const status = useSelector(selectBackgroundStatus);
  if (!bgRefresh) {
    return (
      <Banner
        icon="sync-off"
        text={text.off}
        action={text.turnOn}
        onAction={() => dispatch(bgRefreshSet(true))}
      />
    );
  }
  return ['denied', 'restricted'].includes(status) ? (
    <Banner
      icon="sync-off"
      text={text[status]}
      action={strings.common.openSettings}
      onAction={openSettings}
    />
  ) : null;
};

/** Whatever keeps an alert from reaching the user, each with its fix. */
export const Obstacles = () => (
  <>
    <NotificationsOff />
    <BackgroundOff />
  </>
);
