export const environment = {
  aspect: 'What to chart',
  search: 'Find a room or sensor',
  more: 'Show more ({{count}})',
  none: {
    title: 'No sensor measures this',
    message: 'Add one to your home, and its chart appears here.',
  },
  noMatch: { title: 'Nothing matches', message: 'Try another room or sensor name.' },
};
