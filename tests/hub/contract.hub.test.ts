import { describePlatformContract } from '@/services/platform/contract.fixture';

import { ALARM_CODE, getHub, waitFor } from './harness';
import { openPlatform } from './harness/openPlatform';

const hub = getHub();

describe('Home Assistant', () => {
  beforeAll(async () => {
    await hub.resetDriven();
    await hub.drive('light.hall_lamp', 'unavailable');
    await hub.waitForState('light.hall_lamp', 'unavailable');
  });
  afterAll(hub.resetDriven);

  describePlatformContract(async () => ({
    platform: await openPlatform(hub),
    eventually: waitFor,
    alarmCode: ALARM_CODE,
    cast: {
      lamp: await hub.getAccessoryId('light.bed_light'),
      outlet: await hub.getAccessoryId('switch.ac'),
      fan: await hub.getAccessoryId('fan.living_room_fan'),
      thermostat: await hub.getAccessoryId('climate.hvac'),
      cover: await hub.getAccessoryId('cover.hall_window'),
      lock: await hub.getAccessoryId('lock.front_door'),
      alarm: await hub.getAccessoryId('alarm_control_panel.security'),
      thermometer: await hub.getAccessoryId('sensor.living_temperature'),
      silent: await hub.getAccessoryId('light.hall_lamp'),
    },
  }));
});
