import type { Services } from '@/hooks/services';
import { readDeviceLocale } from '@/services/device/locale';
import { network } from '@/services/device/network';
import { secrets } from '@/services/device/secrets';
import { createHomeAssistant, findHub } from '@/services/platform/homeAssistant';

export function pickServices(): Services {
  return { secrets, network, locale: readDeviceLocale(), findHub, createHub: createHomeAssistant };
}
