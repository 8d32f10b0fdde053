/** Records each snapshot. While `failing` is set, none can be written. */
export const createLocalWidgets = () => {
  const widgets = {
    published: [],
    failing: false,
    publish: async snapshot => {
      if (widgets.failing) {
        throw new Error('The snapshot could not be written.');
      }
      widgets.published.push(snapshot);
    },
  };
  return widgets;
};
