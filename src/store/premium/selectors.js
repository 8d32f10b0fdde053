export const selectEntitlement = state => state.premium.entitlement;
export const selectPrompt = state => state.premium.prompt;
export const selectBillingBusy = state => state.premium.busy;
export const selectBillingResult = state => state.premium.result;

export const selectIsPremium = state =>
  state.premium.entitlement?.premium === true;
