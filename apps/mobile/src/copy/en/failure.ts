export const failure = {
  unreachable: 'Your home cannot be reached',
  notAHub: 'Something answers at that address, but it is not Home Assistant',
  mixedContent: 'This page uses https, so your browser will not let it call an http address',
  timeout: 'No response in time',
  noResponse: 'No response',
  notAllowed: 'Your Home Assistant user is not allowed to do this',
  blockedOrigin:
    'Home Assistant does not accept edits from this page. Add its address to the allowed CORS origins, under Settings, System, Network',
  notLoaded:
    'Home Assistant did not load it. Include scenes.yaml and automations.yaml in its configuration',
  wrongCode: 'That code was not accepted',
  unsupported: 'It cannot do that',
  refused: 'Your home refused this',
  jammed: 'The lock is jammed',
};
