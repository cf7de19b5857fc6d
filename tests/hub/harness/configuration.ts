import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DRIVEN_ENTITIES, getHelperId, type DrivenEntity } from './testHome';

export const LOOPBACK = '127.0.0.1';

function describeTemplate(entityId: string, { name, deviceClass, unit }: DrivenEntity) {
  const [domain = ''] = entityId.split('.');
  const helper = getHelperId(entityId);
  const set = (value: string) => [
    { action: 'input_text.set_value', target: { entity_id: helper }, data: { value } },
  ];
  const extras: Record<string, object> = {
    sensor: { unit_of_measurement: unit, state_class: 'measurement' },
    lock: { lock: set('locked'), unlock: set('unlocked') },
    light: { turn_on: set('on'), turn_off: set('off') },
  };
  const entity = {
    name,
    unique_id: entityId,
    device_class: deviceClass,
    state: `{{ states('${helper}') }}`,
    availability: `{{ has_value('${helper}') }}`,
    ...extras[domain],
  };
  return { [domain]: [entity] };
}

/** The demo integration, and template entities for what it lacks. */
export function describeTestDevices(): object {
  const driven = Object.entries(DRIVEN_ENTITIES);
  return {
    demo: {},
    input_text: Object.fromEntries(driven.map(([id]) => [getHelperId(id).split('.')[1], {}])),
    template: driven.map(([id, entity]) => describeTemplate(id, entity)),
  };
}

/** No `default_config`: it would bring discovery and cloud services. */
function describeHub(devices: object): string {
  const settings = {
    homeassistant: {
      name: 'Test Home',
      latitude: 45.46,
      longitude: 9.19,
      elevation: 0,
      time_zone: 'Europe/Rome',
      unit_system: 'metric',
      country: 'IT',
    },
    sun: {},
    recorder: { commit_interval: 0 },
    history: {},
    logbook: {},
    ...devices,
  };
  return [
    ...Object.entries(settings).map(([key, value]) => `${key}: ${JSON.stringify(value)}`),
    'automation: !include automations.yaml',
    'scene: !include scenes.yaml',
  ].join('\n');
}

export interface HubOptions {
  /** The pages that may call its REST API. */
  origins: string[];
  /** Further keys of `configuration.yaml`, which give it its devices. */
  settings: object;
}

/** Writes a fresh hub's configuration folder. */
export function writeConfiguration(folder: string, port: number, options: HubOptions): void {
  const write = (file: string, text: string) => writeFileSync(path.join(folder, file), text);
  const store = (key: string, [version, minor]: number[], data: object) =>
    write(`.storage/${key}`, JSON.stringify({ key, version, minor_version: minor, data }));

  mkdirSync(path.join(folder, '.storage'));
  // The hub serves this folder only if it is there at boot.
  mkdirSync(path.join(folder, 'www'));
  write('configuration.yaml', describeHub(options.settings));
  write('automations.yaml', '[]');
  write('scenes.yaml', '[]');

  // An `http:` block is only a trial, and falls back to every interface. Stored settings stay.
  store('http', [3, 2], {
    stable: {
      server_host: [LOOPBACK],
      server_port: port,
      cors_allowed_origins: options.origins,
      ip_ban_enabled: false,
      login_attempts_threshold: -1,
      ssl_peer_certificate_remote: false,
      ssl_profile: 'modern_v6',
      use_x_frame_options: true,
      created_at: new Date().toISOString(),
      error: null,
      error_message: null,
    },
    pending: null,
    yaml_migration_done: true,
  });

  // These steps would set up integrations that call the internet.
  store('onboarding', [4, 1], { done: ['core_config', 'analytics', 'integration'] });

  // The marketplace sets itself up and polls the internet unless it finds a disabled entry.
  const marketplace = {
    entry_id: 'marketplace',
    domain: 'marketplace',
    title: 'Marketplace',
    source: 'system',
    version: 1,
    data: {},
    disabled_by: 'user',
  };
  store('core.config_entries', [1, 1], { entries: [marketplace] });
}
