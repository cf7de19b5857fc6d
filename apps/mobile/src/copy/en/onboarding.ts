export const onboarding = {
  title: 'Your home, at a glance',
  intro:
    'See every room on a living floorplan, tap a lamp to light it, and check what runs tonight.',
  privacy: 'No account and no cloud. The app talks only to your own hub.',
  startHub: 'Connect Home Assistant',
  startDemo: 'Explore the demo home',
  openKnown: 'Open {{name}}',
  hub: {
    title: 'Connect your hub',
    why: 'To see and control your devices, the app needs your hub’s permission: an access token.',
    address: 'Address',
    addressHint: 'Where you open Home Assistant at home.',
    remote: 'Address away from home (optional)',
    remoteHint: 'Used when the first one does not answer.',
    token: 'Access token',
    tokenHint:
      'In Home Assistant, open your profile, then Security, and create a long-lived access token.',
    remember: 'Remember on this device',
    rememberHint:
      'A browser has no keychain. Unless you turn this on, the token is forgotten when the tab closes.',
    connect: 'Connect',
  },
  problem: {
    empty: 'Type your hub’s address, such as homeassistant.local:8123.',
    scheme: 'The address has to start with http or https, or with the hub’s name.',
    host: 'That is not a valid host name or IP address.',
    port: 'The port has to be a number from 1 to 65535.',
    credentials: 'Leave the user name and password out of the address.',
    unreachable:
      'Nothing answers at this address. Check it, and that this device is on the same network and may use it.',
    notAHub: 'Something answers at this address, but it is not Home Assistant. Check the port.',
    mixedContent:
      'This page uses https, so your browser will not let it call an http hub. Use the hub’s https address, or open this app over http.',
    noToken: 'Paste an access token.',
    denied: 'Your hub refused this token. Check that you copied all of it, or create a new one.',
    notStored: 'The token could not be stored on this device. Free some space and try again.',
  },
  plain: {
    title: 'Send your token unencrypted?',
    message:
      '{{url}} is a public address without https, so anyone along the way could read the token and control your home.',
    confirm: 'Send it anyway',
  },
  pickHome: 'Pick your home',
  tooLarge: {
    title: 'This home is too large',
    message:
      'It has {{has}} devices, and this app opens up to {{most}}. Hide or disable some in Home Assistant, and it opens by itself.',
  },
  denied: {
    title: 'The app needs your permission',
    hub: 'Your hub refused the access token. Without a valid one, the app cannot see or control your devices.',
    demo: 'The demo home is set to deny access. Without permission, the app cannot see or control its devices.',
    anotherToken: 'Enter another token',
    allow: 'Allow access',
    settings: 'Open system settings',
  },
  connection: {
    title: 'Connection',
    demo: 'A built-in demo. Nothing here is real.',
    link: {
      connecting: 'Connecting…',
      live: 'Connected',
      lost: 'Disconnected',
      denied: 'Access refused',
    },
    edit: 'Change address or token',
    switch: 'Choose another home',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of {{name}}?',
    signOutMessage:
      'The token is removed from this device. Your floorplan stays, for when you connect again.',
  },
};
