// Pairs and alerts are kept in the order of their creation, which no clock change can disturb.
export const FREE_PAIRS = 3;
export const FREE_ALERTS = 2;

export const usablePairs = (pairs, premium) =>
  premium ? pairs : pairs.slice(0, FREE_PAIRS);

/** The ids of the alerts that a plan leaves usable. One in use keeps its place. */
export const usableAlertIds = (alerts, pairs, premium) => {
  const pairIds = new Set(usablePairs(pairs, premium).map(pair => pair.id));
  const eligible = alerts.filter(alert => pairIds.has(alert.pairId));
  const usable = premium
    ? eligible
    : [
        ...eligible.filter(alert => !alert.locked),
        ...eligible.filter(alert => alert.locked),
      ].slice(0, FREE_ALERTS);
  return usable.map(alert => alert.id);
};
