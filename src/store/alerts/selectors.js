import {createSelector} from '@reduxjs/toolkit';
import {selectPairs} from '../watchlist/selectors';

export const selectAlerts = state => state.alerts.items;
export const selectPermission = state => state.alerts.permission;
export const selectBackgroundStatus = state => state.alerts.backgroundStatus;
export const selectOpening = state => state.alerts.opening;

export const selectAlertsWithPairs = createSelector(
  [selectAlerts, selectPairs],
  (alerts, pairs) => {
    const byId = new Map(pairs.map(pair => [pair.id, pair]));
    return alerts.map(alert => ({...alert, pair: byId.get(alert.pairId)}));
  },
);

export const selectUnseenIds = createSelector(selectAlerts, alerts =>
  alerts.filter(alert => alert.unseen).map(alert => alert.id),
);

const NO_ALERTS = [];

const selectAlertsByPair = createSelector(selectAlerts, alerts => {
  const byPair = new Map(alerts.map(alert => [alert.pairId, []]));
  alerts.forEach(alert => byPair.get(alert.pairId).push(alert));
  return byPair;
});

export const selectAlertsOfPair = (state, pairId) =>
  selectAlertsByPair(state).get(pairId) ?? NO_ALERTS;

/** Triggered ones first, the latest on top. The rest keep their places when paused or resumed. */
export const selectListedAlerts = createSelector(
  selectAlertsWithPairs,
  alerts => {
    const rank = ({state, lastTriggeredAt}) =>
      state === 'triggered' ? Date.parse(lastTriggeredAt) || 1 : 0;
    return [...alerts].sort((a, b) => rank(b) - rank(a) || a.locked - b.locked);
  },
);
