export const selectIsPremium = state =>
  state.premium.entitlement?.premium === true;
