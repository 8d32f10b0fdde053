import {createSlice, original} from '@reduxjs/toolkit';
import {storageLoaded} from '../app/slice';
import {ratesReceived} from '../rates/slice';
import {pairDeleted} from '../watchlist/slice';

// Works on plain alerts: drafting each of a thousand would cost more than checking them.
const changeEach = (state, changesOf) => {
  const {items} = original(state);
  const changed = items.map(alert => {
    const changes = changesOf(alert);
    return changes ? {...alert, ...changes} : alert;
  });
  if (changed.some((alert, index) => alert !== items[index])) {
    state.items = changed;
  }
};

const change = (state, id, changesOf) =>
  changeEach(state, alert => alert.id === id && changesOf(alert));

const keep = (state, isKept) => {
  state.items = original(state).items.filter(isKept);
};

// Each arming can notify once, under an id of its own.
const armed = alert => ({
  state: 'active',
  pausedBy: null,
  arming: alert.arming + 1,
  noticePending: false,
  unseen: false,
});

const locked = alert => ({
  locked: true,
  ...(alert.state === 'active' && {state: 'paused', pausedBy: 'lapse'}),
});

const unlocked = alert => ({
  locked: false,
  ...(alert.pausedBy === 'lapse' && armed(alert)),
});

const slice = createSlice({
  name: 'alerts',
  initialState: {
    // Oldest first.
    items: [],
    // What the Notifier and the background service last said of themselves.
    permission: null,
    backgroundStatus: null,
    // The id of the alert that a tapped notification asks for.
    opening: null,
  },
  reducers: {
    // {id, pair: {from, to}, direction, target}; the saga saves it if the rules and the plan allow.
    alertSubmitted: () => {},
    alertAdded: (state, {payload}) => {
      state.items.push({
        ...payload,
        state: 'active',
        pausedBy: null,
        locked: false,
        arming: 0,
        lastTriggeredAt: null,
        trigger: null,
        noticePending: false,
        unseen: false,
      });
    },
    // A paused alert stays paused. The editor calls saving a triggered one "reactivate".
    alertEdited: (state, {payload}) =>
      change(state, payload.id, alert => ({
        ...payload,
        ...(alert.state !== 'paused' && armed(alert)),
      })),
    alertPaused: (state, {payload: id}) =>
      change(
        state,
        id,
        alert =>
          alert.state === 'active' && {state: 'paused', pausedBy: 'user'},
      ),
    alertActivated: (state, {payload: id}) =>
      change(
        state,
        id,
        alert => alert.state !== 'active' && !alert.locked && armed(alert),
      ),
    alertDeleted: (state, {payload: id}) =>
      keep(state, alert => alert.id !== id),
    // Carries the ids of the alerts that the plan leaves usable.
    limitsApplied: (state, {payload}) => {
      const usable = new Set(payload);
      changeEach(state, alert =>
        usable.has(alert.id)
          ? alert.locked && unlocked(alert)
          : (!alert.locked || alert.state === 'active') && locked(alert),
      );
    },
    // A notification that was not allowed is no longer owed once its alert has been seen.
    alertsSeen: (state, {payload: ids}) => {
      const seen = new Set(ids);
      const owed = !['denied', 'unasked'].includes(state.permission);
      changeEach(
        state,
        alert =>
          seen.has(alert.id) && {
            unseen: false,
            noticePending: alert.noticePending && owed,
          },
      );
    },
    noticeShown: (state, {payload: {id, arming}}) =>
      change(
        state,
        id,
        alert => alert.arming === arming && {noticePending: false},
      ),
    noticeTapped: (state, {payload: id}) => {
      change(state, id, () => ({noticePending: false}));
      state.opening = id;
    },
    tappedAlertOpened: state => {
      state.opening = null;
    },
    deliveryRequested: () => {},
    // Carries the action that asked for the delivery.
    deliveryEnded: () => {},
    permissionRequested: () => {},
    permissionRead: (state, {payload}) => {
      state.permission = payload;
    },
    backgroundStatusRead: (state, {payload}) => {
      state.backgroundStatus = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, {payload}) => {
        // An alert means nothing once its pair has been set aside as damaged.
        const pairIds = new Set(payload.pairs?.map(pair => pair.id));
        state.items = (payload.alerts ?? []).filter(alert =>
          pairIds.has(alert.pairId),
        );
      })
      .addCase(pairDeleted, (state, {payload: id}) =>
        keep(state, alert => alert.pairId !== id),
      )
      .addCase(ratesReceived, (state, {payload}) => {
        const hits = new Map(payload.hits.map(hit => [hit.id, hit]));
        changeEach(state, alert => {
          const hit = hits.get(alert.id);
          return (
            alert.state === 'active' &&
            hit?.arming === alert.arming && {
              state: 'triggered',
              lastTriggeredAt: hit.at,
              trigger: {rate: hit.rate, date: hit.date},
              noticePending: true,
              unseen: true,
            }
          );
        });
      }),
});

export const {
  alertActivated,
  alertAdded,
  alertDeleted,
  alertEdited,
  alertPaused,
  alertsSeen,
  alertSubmitted,
  backgroundStatusRead,
  deliveryEnded,
  deliveryRequested,
  limitsApplied,
  noticeShown,
  noticeTapped,
  permissionRead,
  permissionRequested,
  tappedAlertOpened,
} = slice.actions;
export default slice.reducer;
