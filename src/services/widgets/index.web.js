/** A browser has no widgets. */
export const createWidgets = () => ({publish: async () => {}});
