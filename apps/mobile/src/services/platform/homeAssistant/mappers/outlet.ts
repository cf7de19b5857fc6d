import { readOnOff } from './attributes';
import type { DomainMapper } from './mapper.typings';

export const outlet: DomainMapper = {
  describe: ({ attributes }) => ({
    type: 'outlet',
    kind: attributes.device_class === 'outlet' ? 'outlet' : 'switch',
    traits: { power: true },
  }),
  read: ({ state }) => ({ on: readOnOff(state) }),
  command: ({ on }) => [{ service: on ? 'turn_on' : 'turn_off' }],
};
