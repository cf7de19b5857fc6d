import type { AccessoryKind } from '@/domain/accessory/accessory.typings';

/**
 * The hub lists a tablet's screen as a light, a speaker's mute as a switch and a disk as a
 * thermometer. Its categories catch some; for the rest, names in English and Italian decide.
 */
export interface Clues {
  kind: AccessoryKind;
  /** Its name, in lower-case words without accents or punctuation. */
  words: string;
  /** Its entity id, in the same form. */
  idWords: string;
  /** Its room's name, in the same form. */
  roomWords: string | undefined;
  /** The integration that provides it. */
  platform: string | undefined;
  /** The hub files its device as an online service. */
  isService: boolean;
  /** The source that it credits for its data. */
  credit: string | undefined;
}

const anyOf = (...choices: string[]) => new RegExp(`\\b(${choices.join('|')})\\b`);

const SCREEN_PLATFORMS = anyOf('browser_mod|fully_kiosk|mobile_app|vaca|view_assist|hass_agent');
const MACHINE_PLATFORMS = anyOf(
  'synology_dsm|qnap|glances|systemmonitor|unifi|nut|apcupsd|fritz|asuswrt|proxmoxve',
  'octoprint|prusalink|bambu_lab|tesla_fleet|teslemetry|tessie|home_connect|miele|meater',
);

const PERSONAL_DEVICE = anyOf('browser|i?phone|ipad|watch|laptop|telefono|cellulare');
const APPLIANCE = anyOf(
  'fridge|refrigerator|freezer|oven|microwave|dishwasher|washer|dryer|washing machine|printer',
  'trunk|frunk|frigo(rifero)?|congelatore|forno|lavatrice|lavastoviglie|asciugatrice|stampante',
);
const ROOM = anyOf('room|stanza|locale');
const STATUS_LIGHT = anyOf(
  '(screen|schermo)( \\d+)?$|^display$|^schermo|indicator|indicatore|spia|led ring|led di stato',
  '(status|state|power|network|wifi|activity) (led|light)',
  '(screen|display|panel|button|keypad|lcd) (backlight|brightness)',
  '(tablet|kiosk|panel|clock|lcd) display',
);
const SETTING = anyOf(
  '(led|alarm|learn|mode|enabled?|detection|recordings?|notifications?|sounds?)( \\d+)?$',
  '(motion|occupancy|light) sensor$|^(modalita|abilita|rilevamento|notifiche)',
  'mute|do not disturb|child lock|screensaver|(on|always) screen|screen (always )?on|diagnostics',
  'auto (brightness|off|update|lock)|swipe to refresh|wake word|continue conversation|smart away',
  'permit join|crossfade|loudness|beep|buzzer|indicator|power on behaviou?r|firmware',
  'muto|non disturbare|blocco (bambini|tasti)|led di stato|salvaschermo|luminosita automatica',
  'aggiornament[oi] automatic[oi]|modalita (scura|notte|vacanza|eco)|segnale acustico',
);
const LOCK_SETTING = anyOf('lock remotes|child lock|blocco (bambini|tasti|telecomandi)');
const WEATHER_WETNESS = anyOf('rain(ing)?|soil|pioggia|terreno');
const LEAK = anyOf('leak|flood|allagamento|perdita');

const NOT_AIR = anyOf(
  // Inside a machine.
  '[cg]pu|soc|chip|core|processor|processore|board|disk|disco|drive|hdd|ssd|nvme|nas|ups|router',
  'battery|batteria|device temperature|internal temperature|temperatura dispositivo|inverter',
  'motor|motore|engine|compressor|coil|nozzle|hotend|extruder|grill|bbq|meat|kettle|bollitore',
  // Water, soil and surfaces.
  'water|acqua|pool (temp|temperature)|piscina|aquarium|acquario|tank|hot tub|pipe|soil|terreno',
  'boiler(?! room)|caldaia|flow|supply|return|exhaust|mandata|ritorno|underfloor|floor probe',
  // Worked out or wished for, not measured.
  'dew ?point|rugiada|feels like|apparent|percepita|heat index|wind ?chill|wet bulb|absolute',
  'target|set ?point|offset|impostata|obiettivo|minimum|maximum|minima|massima',
  '(min|max) (temp|temperature|humidity)|(temp|temperatur[ae]|humidity|umidita) (min|max)',
  'forecast|previsioni|meteo|weather(?! station)|openweathermap|accuweather|bom',
);
const OUTDOOR_SENSOR = anyOf('outdoors?|outside|exterior|estern[oa]');
const OUTDOOR_ROOM = anyOf(
  'outdoors?|outside|exterior|garden|(back|front)?yard|patio|terrace|balcony|porch|deck',
  'estern[oi]|giardino|terrazz[oa]|balcone|cortile|portico|veranda',
);
/** Feeds and machines credit their source. So do these makers of room sensors. */
const ROOM_SENSOR_MAKERS = /netatmo|awair|airthings|ecobee|sensorpush|foobot|kaiterra|abode/i;

/** The entity ids that a group stands for, if it names them. */
export function listGroupMembers(attributes: Record<string, unknown>): string[] | undefined {
  return [attributes.entity_id, attributes.group_entities].find(Array.isArray)?.map(String);
}

export function isGroup(
  attributes: Record<string, unknown>,
  platform: string | undefined,
): boolean {
  return (
    platform === 'group' ||
    attributes.is_hue_group === true ||
    attributes.is_deconz_group === true ||
    listGroupMembers(attributes) !== undefined
  );
}

export function isAuxiliary({ kind, words, idWords, platform = '' }: Clues): boolean {
  // Nothing may quieten a smoke alarm, and a plug is real whatever it feeds.
  if (kind === 'smoke' || kind === 'outlet') return false;
  if (SCREEN_PLATFORMS.test(platform) || idWords.startsWith('browser mod ')) return true;
  switch (kind) {
    case 'light':
      return STATUS_LIGHT.test(words);
    case 'switch':
      return SETTING.test(words);
    case 'lock':
      return LOCK_SETTING.test(words);
    case 'door':
      return (APPLIANCE.test(words) && !ROOM.test(words)) || MACHINE_PLATFORMS.test(platform);
    case 'leak':
      return WEATHER_WETNESS.test(words) && !LEAK.test(words);
    case 'battery':
      return PERSONAL_DEVICE.test(words);
    default:
      return false;
  }
}

/** In doubt it says no: the user can still choose the sensor for a room. */
export function isAmbient(clues: Clues): boolean {
  const { words, idWords, roomWords, platform = '', credit } = clues;
  if (clues.isService || MACHINE_PLATFORMS.test(platform)) return false;
  if (credit && !ROOM_SENSOR_MAKERS.test(credit)) return false;
  if ([words, idWords].some((name) => NOT_AIR.test(name) || APPLIANCE.test(name))) return false;
  // An air conditioner's outdoor probe is filed under the room that the unit cools.
  return !OUTDOOR_SENSOR.test(words) || roomWords === undefined || OUTDOOR_ROOM.test(roomWords);
}
