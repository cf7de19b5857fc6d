import { readOnOff, trait } from './attributes';
import type { DomainMapper } from './mapper.typings';

const ENTRANCE = new RegExp(
  '\\b(garage ?(door|opener)|gate|door (opener|release|strike)|open door|' +
    'cancell(o|etto)|portone|basculante|saracinesca|apri ?(porta|cancello)|porta (del )?garage)s?\\b',
);
/** What else is found at a gate. */
const FITTING = new RegExp(
  '\\b(\\w*lights?|lamps?|led|camera|sensor|motion|detection|chime|learn|' +
    'luc[ei]|lampad[ae]|far(o|etto|etti)|telecamera|sensore)\\b',
);

export const outlet: DomainMapper = {
  describe({ attributes }, { words }) {
    const isOutlet = attributes.device_class === 'outlet';
    const opener = trait(!isOutlet && ENTRANCE.test(words) && !FITTING.test(words));
    return {
      type: 'outlet',
      kind: isOutlet ? 'outlet' : 'switch',
      traits: { power: true, opener },
    };
  },
  read: ({ state }) => ({ on: readOnOff(state) }),
  command: ({ on }) => [{ service: on ? 'turn_on' : 'turn_off' }],
};
