import { assistant } from './assistant';
import { automations } from './automations';
import { chart } from './chart';
import { comfort } from './comfort';
import { commands } from './commands';
import { common } from './common';
import { controls } from './controls';
import { editor } from './editor';
import { environment } from './environment';
import { failure } from './failure';
import { insights } from './insights';
import { map } from './map';
import { onboarding } from './onboarding';
import { placement } from './placement';
import { planFile } from './planFile';
import { rest } from './rest';
import { ribbon } from './ribbon';
import { rooms } from './rooms';
import { scenes } from './scenes';
import { security } from './security';
import { settings } from './settings';
import { shell } from './shell';
import { state } from './state';
import { view3d } from './view3d';

export const en = {
  assistant,
  automations,
  chart,
  comfort,
  commands,
  common,
  controls,
  editor,
  environment,
  failure,
  insights,
  map,
  onboarding,
  placement,
  planFile,
  rest,
  ribbon,
  rooms,
  scenes,
  security,
  settings,
  shell,
  state,
  view3d,
};
