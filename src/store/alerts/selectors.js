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
