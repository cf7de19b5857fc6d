import type { Services } from '@/hooks/services';
import { deviceCalendar } from '@/services/calendar/deviceCalendar';
import { files } from '@/services/device/files';
import { readDeviceLocale } from '@/services/device/locale';
import { network } from '@/services/device/network';
import { secrets } from '@/services/device/secrets';
import { deviceLocation } from '@/services/location/deviceLocation';
import { createHomeAssistant, findHub } from '@/services/platform/homeAssistant';

export function pickServices(): Services {
  return {
    secrets,
    network,
    locale: readDeviceLocale(),
    calendar: deviceCalendar,
    location: deviceLocation,
    files,
    findHub,
    createHub: createHomeAssistant,
  };
}
