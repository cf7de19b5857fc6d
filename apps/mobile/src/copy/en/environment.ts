export const environment = {
  aspect: 'What to chart',
  search: 'Find a room or sensor',
  none: {
    title: 'No sensor measures this',
    message: 'Add one to your home, and its chart appears here.',
  },
};
