/** The caller plays the system: `wake` runs the task and resolves when it has finished. */
export const createLocalBackground = ({state = 'available'} = {}) => {
  const background = {
    state,
    scheduled: false,
    register: task => {
      background.wake = task;
    },
    start: async () => {
      if (background.state !== 'available') {
        throw new Error(background.state);
      }
      background.scheduled = true;
      return true;
    },
    stop: async () => {
      background.scheduled = false;
    },
    status: async () => background.state,
    openSettings: async () => {},
  };
  return background;
};
