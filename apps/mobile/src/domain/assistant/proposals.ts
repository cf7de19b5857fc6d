import * as v from 'valibot';

import type { AccessoryAction, AccessoryInfo } from '../accessory/accessory.typings';
import { canTake } from '../accessory/stateChange';
import { stateChangeSchema } from '../accessory/stateChange.schema';
import type { Suggestion } from '../suggestions/suggestion.schema';
import { foldText } from '../text/foldText';
import type { AiCard } from './assistant.typings';

const MOST_CARDS = 5;
const LONGEST_REASON = 300;

/** The fields, in order of the alphabet, of each change that a card can word in full. */
const WORDABLE = [
  'alarm',
  'brightness',
  'brightness on',
  'locked',
  'mode',
  'mode targetTemp',
  'on',
  'on speed',
  'open',
  'position',
  'speed',
  'targetTemp',
];

const actionSchema = v.object({
  accessory: v.string(),
  state: v.pipe(
    v.record(v.string(), v.unknown()),
    v.check((state) => WORDABLE.includes(Object.keys(state).sort().join(' '))),
  ),
});

/** The accessories that the provider was told of, by the folded name that it knows them by. */
export type KnownAccessories = ReadonlyMap<string, AccessoryInfo>;

/** Null unless it names a known accessory and a state that this supports. */
export function checkAction(action: unknown, known: KnownAccessories): AccessoryAction | null {
  const named = v.safeParse(actionSchema, action);
  if (!named.success) return null;
  const accessory = known.get(foldText(named.output.accessory));
  const change = v.safeParse(stateChangeSchema, named.output.state);
  if (!accessory || !change.success || !canTake(accessory, change.output)) return null;
  return { accessoryId: accessory.id, state: change.output };
}

interface Surroundings {
  known: KnownAccessories;
  getRoomKey(accessoryId: string): string | null;
  newId(): string;
  now: number;
}

/** A card whose action fails the check is dropped whole, as its words would promise that action. */
export function readCards(cards: AiCard[], { known, getRoomKey, newId, now }: Surroundings) {
  let dropped = 0;
  const proposals = cards.slice(0, MOST_CARDS).flatMap((card): Suggestion | [] => {
    const text = card.text.trim().slice(0, LONGEST_REASON);
    const action = checkAction(card.action, known);
    if (!action && card.action !== null) dropped += 1;
    if (!action && (card.action !== null || text === '')) return [];
    return {
      id: newId(),
      subject: `ai:${action ? JSON.stringify(action) : text}`,
      kind: 'comfort',
      source: 'ai',
      evidence: { rule: 'ai', text },
      roomKey: action && getRoomKey(action.accessoryId),
      action,
      status: 'new',
      createdAt: now,
    };
  });
  return { proposals, dropped };
}
