export const shell = {
  nav: {
    map: 'Map',
    rooms: 'Rooms',
    routines: 'Routines',
    insights: 'Insights',
    settings: 'Settings',
  },
  demo: 'Demo',
  link: {
    connecting: 'Connecting to your home…',
    lost: 'Disconnected from your home. What you see is out of date.',
    failed: 'Your home did not list its devices.',
  },
  storage: {
    title: 'About your saved data',
    usedCopy:
      'Some saved data could not be read, so its last good copy was opened. The damaged copy was set aside.',
    usedDefaults:
      'Some saved data could not be read, so the app started that part afresh. The unreadable data was set aside, not overwritten.',
    newerVersion:
      'Some data was saved by a newer version of the app. It is untouched, and opens again once you update.',
    writeFailed:
      'Your last change could not be saved, and will be lost when the app closes. Free some space on this device and try again.',
  },
  otherHub: {
    title: 'Is this the same home?',
    message:
      'None of the devices on your map is on this hub any more. It may have been reset, or be a different one. Take them off the map?',
    confirm: 'Take them off',
  },
  crash: { title: 'Something went wrong', message: 'Your plan and settings are safe.' },
  notFound: 'There is nothing at this address',
  toMap: 'Go to the map',
};
