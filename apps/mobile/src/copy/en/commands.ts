export const commands = {
  failed: '{{name}}: {{reason}}',
  passedOver_one: 'One device was left as it is: it has to be changed by itself',
  passedOver_other: '{{count}} devices were left as they are: each has to be changed by itself',
  turnedOff_one: 'Turned off {{count}} device',
  turnedOff_other: 'Turned off {{count}} devices',
  ask: {
    unlock: {
      title: 'Unlock {{name}}?',
      message: 'Anyone at the door will be able to come in.',
      confirm: 'Unlock',
    },
    lock: { title: 'Lock {{name}}?', message: 'This lock needs its code.', confirm: 'Lock' },
    disarm: {
      title: 'Disarm {{name}}?',
      message: 'The alarm will stop watching your home.',
      confirm: 'Disarm',
    },
    arm: { title: 'Arm {{name}}?', message: 'This alarm needs its code.', confirm: 'Arm' },
    open: {
      title: 'Open {{name}}?',
      message: 'Anyone outside will be able to come in.',
      confirm: 'Open',
    },
    cutPower: {
      title: 'Turn off {{name}}?',
      message: 'This outlet is protected. Whatever is plugged in will lose power.',
      confirm: 'Turn off',
    },
    scene: {
      title: 'Run {{name}}?',
      guarded: 'This scene may unlock, open, disarm or switch off: {{names}}.',
      unknown:
        'Your hub does not say what this scene changes, so it could unlock or open something.',
      confirm: 'Run',
    },
  },
};
