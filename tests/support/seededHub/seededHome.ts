import { ALARM, EXTRAS, STAPLES, type Device } from './devices';
import { createRandom } from './random';
import type { EntityState, SeededEntity, SeededHome } from './seededHub.typings';

const ROOM_NAMES = ['Hall', 'Living room', 'Kitchen', 'Bedroom', 'Study', 'Bathroom', 'Guest room'];
const EXTRAS_PER_ROOM = 2;
const ACCESSORIES_PER_ROOM = STAPLES.length + EXTRAS_PER_ROOM;

/** So that a home of 500 accessories is all in view at once. */
const MOST_ROOMS_PER_FLOOR = 42;

export interface HomeOptions {
  /** Exactly this many, not counting scenes, automations and the weather. */
  accessories?: number;
  /** Chooses the states. Ids and rooms depend only on the size. */
  seed?: number;
  /** The floors to spread the rooms over. */
  levels?: number[];
}

const toId = (name: string) => name.toLowerCase().replaceAll(' ', '_');

/** Unlike the entity id, as on a real hub, but readable. */
const getRegistryId = (entityId: string) => entityId.replace('.', '-');

function nameRoom(index: number): string {
  const round = Math.floor(index / ROOM_NAMES.length);
  return `${ROOM_NAMES[index % ROOM_NAMES.length]}${round === 0 ? '' : ` ${round + 1}`}`;
}

function listDevices(roomIndex: number): Device[] {
  const firstExtra = (roomIndex * EXTRAS_PER_ROOM) % EXTRAS.length;
  const extras = EXTRAS.slice(firstExtra, firstExtra + EXTRAS_PER_ROOM);
  return [...(roomIndex === 0 ? [ALARM] : []), ...STAPLES, ...extras];
}

function register(domain: string, name: string, state: string, attributes: object): SeededEntity {
  const entity_id = `${domain}.${toId(name)}`;
  return {
    id: getRegistryId(entity_id),
    entity_id,
    area_id: null,
    state,
    attributes: { ...attributes, friendly_name: name },
  };
}

/** Gives a room a scene, and an automation that runs it in the evening. */
function addRoutines(home: SeededHome, roomName: string, lightId: string, minute: number): void {
  const id = toId(roomName);
  const name = `${roomName} evening`;
  const scene = register('scene', name, 'unknown', { id, entity_id: [lightId] });
  const automation = register('automation', name, 'on', { id, last_triggered: null });
  home.entities.push(scene, automation);
  home.configs[`scene/${id}`] = { id, name, entities: { [lightId]: { state: 'on' } } };
  home.configs[`automation/${id}`] = {
    id,
    alias: name,
    triggers: [{ trigger: 'time', at: `${18 + (minute % 4)}:${10 + (minute % 50)}:00` }],
    actions: [{ action: 'scene.turn_on', target: { entity_id: scene.entity_id } }],
  };
}

export function seedHome({ accessories = 40, seed = 1, levels }: HomeOptions = {}): SeededHome {
  const random = createRandom(seed);
  const roomCount = Math.ceil((accessories - 1) / ACCESSORIES_PER_ROOM) || 1;
  const floorCount = Math.ceil(roomCount / MOST_ROOMS_PER_FLOOR);
  const floors = (levels ?? [...Array(floorCount).keys()]).map((level) => ({
    floor_id: `floor_${level}`,
    name: `Floor ${level}`,
    level,
  }));
  const home: SeededHome = { floors, areas: [], entities: [], configs: {} };

  let left = accessories;
  for (const [floorIndex, { floor_id }] of floors.entries()) {
    while (home.areas.length < (roomCount * (floorIndex + 1)) / floors.length) {
      const roomIndex = home.areas.length;
      const name = nameRoom(roomIndex);
      const area_id = toId(name);
      home.areas.push({ area_id, name, floor_id });
      for (const device of listDevices(roomIndex).slice(0, left)) {
        const { state, attributes } = device.create(random);
        const entity = register(device.domain, `${name} ${device.name}`, state, attributes);
        home.entities.push({ ...entity, area_id });
        left--;
      }
      if (roomIndex % 2 === 0) addRoutines(home, name, `light.${area_id}_ceiling`, roomIndex);
    }
  }

  const weather = { temperature: 12, temperature_unit: '°C', humidity: 70 };
  home.entities.push(register('weather', 'Home', 'partlycloudy', weather));
  return home;
}

/** A home known only by its states: no floors, rooms or registry rows. */
export function toBareHome(states: EntityState[]): SeededHome {
  const entities = states.map((state) => ({ ...state, id: null, area_id: null }));
  return { floors: [], areas: [], entities, configs: {} };
}
