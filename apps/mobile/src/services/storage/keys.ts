import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT = 'floorplan';
const DAY_KEY = /^floorplan\/[^/]+\/days\/[^/]+\/(\d+)\//;

let listing: Promise<readonly string[]> | null = null;

/** Stores load together, so they share one listing. */
export function listKeys(): Promise<readonly string[]> {
  listing ??= AsyncStorage.getAllKeys().finally(() => (listing = null));
  return listing;
}

/** `scope` is a home's id, or `app`. A value's keys are `<prefix>v<version>/<slot>`. */
export function getPrefix(scope: string, name: string): string {
  return `${ROOT}/${scope}/${name}/`;
}

export function getDayName(name: string, day: number): string {
  return `days/${name}/${day}`;
}

/** The day that a key holds history for, counted from 1970. Null for any other key. */
function getKeyDay(key: string): number | null {
  const day = DAY_KEY.exec(key)?.[1];
  return day === undefined ? null : Number(day);
}

export async function listDays(scope: string, name: string): Promise<number[]> {
  const prefix = getPrefix(scope, `days/${name}`);
  const keys = (await listKeys()).filter((key) => key.startsWith(prefix));
  return [...new Set(keys.flatMap((key) => getKeyDay(key) ?? []))];
}

/** Deletes every home's history from before a day. False if there was none. */
export async function dropDaysBefore(day: number): Promise<boolean> {
  const keys = (await listKeys()).filter((key) => (getKeyDay(key) ?? Infinity) < day);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  return keys.length > 0;
}

/** Frees room for a write, at the cost of the oldest history but for the key being written. */
export async function dropOldestDay(sparedKey: string): Promise<boolean> {
  const oldest = Math.min(...(await listKeys()).map((key) => getKeyDay(key) ?? Infinity));
  if (oldest >= (getKeyDay(sparedKey) ?? Infinity)) return false;
  return dropDaysBefore(oldest + 1);
}
