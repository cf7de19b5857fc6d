export const view3d = {
  title: '3D view',
  scene: 'Your home in 3D',
  layers: 'Layers',
  reset: 'Reset the view',
  topView: 'View from above',
  arrangement: { stacked: 'Stacked', apart: 'Apart' },
  activity: { heating: 'heating on', cooling: 'cooling on' },
  roomsAt_one: '{{level}}: {{count}} room',
  roomsAt_other: '{{level}}: {{count}} rooms',
  replay: {
    label: 'Replay the last 24 hours',
    span: 'Last 24 h',
    viewOnly: 'View only',
    now: 'Now',
  },
  openFor: 'Open for {{time}}',
  motionAgo: 'Motion {{time}} ago',
  alarm: 'Alarm: {{state}}',
  key: { secure: 'Closed', open: 'Open, unlocked', silent: 'No response', none: 'No sensor' },
  empty: {
    title: 'There are no rooms to build from',
    message: 'Lay out your rooms in one tap, or draw them, and your home rises from the plan.',
  },
  unavailable: {
    title: 'This device cannot draw in 3D',
    message: 'Its 3D graphics (WebGL 2) are missing or turned off, so here is the map.',
  },
};
