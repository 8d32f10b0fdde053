export const selectSettings = state => state.settings;
export const selectActivePair = state => state.settings.activePair;
