import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { dropOldestDay, getPrefix, listKeys } from './keys';

export interface StoredFormat<T> {
  /** Unique in its scope. */
  name: string;
  /** Part of the key, so that no release overwrites what a later one stored. */
  version: number;
  /** Checked on every read. */
  schema: v.GenericSchema<unknown, T>;
  /** How many times it is written. The second is the last good copy. */
  copies?: 1 | 2;
}

export type StorageProblem = 'usedCopy' | 'usedDefaults' | 'newerVersion' | 'writeFailed';

export interface StoredValue<T> {
  /** Undefined if nothing readable is stored. */
  value: T | undefined;
  /** Resolves false if the value could not be stored. Of several waiting writes the last wins. */
  write(value: T): Promise<boolean>;
}

/** `slots` names the keys in use. Any other slot was set aside, and is never written again. */
const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ revision: v.number(), slots: v.array(v.number()), value: v.unknown() }),
);

async function readSlots<T>(stem: string, slots: number[], schema: StoredFormat<T>['schema']) {
  const parse = (text: string | null) => {
    const envelope = v.safeParse(envelopeSchema, text);
    const content = envelope.success && v.safeParse(schema, envelope.output.value);
    return content && content.success ? { ...envelope.output, value: content.output } : null;
  };
  const texts = await Promise.all(
    slots.map((slot) => AsyncStorage.getItem(stem + slot).catch(() => null)),
  );
  // Copies are usually alike, and a large plan is worth validating only once.
  const parsed = new Map([...new Set(texts)].map((text) => [text, parse(text)]));
  return new Map(slots.map((slot, index) => [slot, parsed.get(texts[index] ?? null) ?? null]));
}

/** Android stores a larger value, and then cannot read it back. */
const MOST_BYTES = 1_900_000;

async function setItemMakingRoom(key: string, text: string): Promise<void> {
  if (new TextEncoder().encode(text).length > MOST_BYTES) throw new Error('Too large to store');
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    const isFull = /full|quota|space/i.test(String(error));
    if (!isFull || !(await dropOldestDay(key))) throw error;
    await setItemMakingRoom(key, text);
  }
}

/** Reads a value from its newest readable copy, and leaves whatever it cannot read in place. */
export async function openStoredValue<T>(
  scope: string,
  { name, version, schema, copies = 2 }: StoredFormat<T>,
  report: (problem: StorageProblem) => void,
): Promise<StoredValue<T>> {
  const prefix = getPrefix(scope, name);
  const stem = `${prefix}v${version}/`;
  const keys = await listKeys().catch(() => null);
  if (!keys) {
    // With no listing there is no telling which keys are safe to write, so carry on in memory.
    report('usedDefaults');
    return { value: undefined, write: async () => (report('writeFailed'), false) };
  }

  const own = keys.filter((key) => key.startsWith(prefix));
  if (own.some((key) => parseInt(key.slice(prefix.length + 1), 10) > version)) {
    report('newerVersion');
  }
  const taken = own.filter((key) => key.startsWith(stem)).map((key) => +key.slice(stem.length));
  const envelopes = await readSlots(stem, taken, schema);
  const [newest] = [...envelopes.values()]
    .filter((envelope) => envelope !== null)
    // Higher slots were taken later, maybe while the lower ones could not be read.
    .sort((a, b) => Math.max(...b.slots) - Math.max(...a.slots) || b.revision - a.revision);

  const slots = newest?.slots.filter((slot) => envelopes.get(slot) !== null) ?? [];
  const hasLostCopy = newest !== undefined && slots.length < newest.slots.length;
  while (slots.length < copies) slots.push(Math.max(-1, ...taken, ...slots) + 1);

  // A stale copy is written first, so that a cut-off write never hits the only current one.
  slots.sort((a, b) => (envelopes.get(a)?.revision ?? 0) - (envelopes.get(b)?.revision ?? 0));

  let revision = newest?.revision ?? 0;
  let latest: T;
  let waiting: Promise<boolean> | null = null;
  let running = Promise.resolve(true);

  async function flush() {
    waiting = null;
    const text = JSON.stringify({ revision: ++revision, slots, value: latest });
    let written = 0;
    try {
      for (const slot of slots) {
        await setItemMakingRoom(stem + slot, text);
        written += 1;
      }
    } catch {
      // The first copy alone holds the value whole.
      if (written === 0) report('writeFailed');
      else slots.reverse();
    }
    return written > 0;
  }

  function write(value: T) {
    latest = value;
    waiting ??= running = running.then(flush);
    return waiting;
  }

  if (hasLostCopy) {
    report('usedCopy');
    void write(newest.value);
  } else if (!newest && taken.length > 0) {
    report('usedDefaults');
  }
  return { value: newest?.value, write };
}
