import { foldText } from '../text/foldText';

export const MAX_NAME_LENGTH = 40;

/** What a room is for, as far as its name tells. */
export type RoomUse = (typeof USE_WORDS)[number][0] | 'other';

/** In English and Italian. The first match wins, so "Garden room" and "Camera armadi" are right. */
const USE_WORDS = [
  ['living', 'garden room|winter garden|sun ?room|conservatory'],
  ['store', 'shed|closet|wardrobe|dressing|guardaroba|armadio?|cabina'],
  [
    'outdoor',
    'garden|(back|front|court)? ?yard|patio|terrace|balcony|balconies|deck|porch|pool|driveway|' +
      'outside|outdoor|exterior|lawn|loggia|veranda|roof|giardino|terrazz(o|a|ino)|balcon(e|i|cino)|' +
      'cortile|estern[oi]|portico|piscina|orto|vialetto|tetto',
  ],
  ['garage', 'garage|carport|box auto|autorimessa|rimessa'],
  ['bath', 'bath(room)?|toilet|wc|shower|en ?suite|restroom|bagn(o|etto)|doccia'],
  ['kitchen', 'kitchen(ette)?|cucin(a|ino|otto)|cottura'],
  ['study', 'office|study|library|workshop|studio|ufficio|biblioteca|laboratorio'],
  ['bed', 'bed(room)?|nursery|guest|kid|master|camer(a|etta)|letto|ospiti'],
  ['living', 'living|lounge|family|sitting|den|soggiorno|salotto|salone|taverna'],
  ['dining', 'dining|pranzo|tinello'],
  ['living', 'sala'],
  [
    'hall',
    'hall(way)?|corridor|entrance|entry(way)?|foyer|landing|lobby|stair(case|way|well)?|' +
      'ingresso|corridoio|disimpegno|atrio|entrata|pianerottolo|scal[ae]',
  ],
  [
    'store',
    'laundry|utility|pantry|stor(e|age|eroom)|cellar|lavanderia|ripostiglio|dispensa|cantina|sgabuzzino',
  ],
] as const;

export function guessRoomUse(name: string): RoomUse {
  const text = foldText(name).replace(/[^a-z]+/g, ' ');
  const match = USE_WORDS.find(([, words]) => new RegExp(`\\b(${words})s?\\b`).test(text));
  return match?.[0] ?? 'other';
}

/** Control characters count as spaces. */
export const tidySpaces = (name: string) => name.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();

/** Counts characters as people do for accents and most emoji. */
export const nameLength = (name: string) => Array.from(name.normalize()).length;

/** A name from a platform or a file, cut to the length that a room may have. */
export const fitName = (name: string) =>
  Array.from(tidySpaces(name).normalize()).slice(0, MAX_NAME_LENGTH).join('').trim();
