import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { DAY } from '@/domain/time/durations';
import {
  dropDaysBefore,
  getDayName,
  listDays,
  openStoredValue,
  type StoredFormat,
  type StoredValue,
} from '@/services/storage';

import { reportStorageProblem } from './promptStore';
import { onScopeOpened } from './scopes';

export const KEPT_DAYS = 30;

export interface DayState<T> {
  /** By UTC day, counted from 1970. */
  days: Record<number, T>;
}

export type DayStore<T> = UseBoundStore<StoreApi<DayState<T>>> & {
  /** Changes the day in which `at` falls. */
  save(at: number, change: (day: T | undefined) => T): Promise<boolean>;
  /** History loads in the background, after its home has opened. */
  whenLoaded(): Promise<unknown>;
};

export function getDayNumber(at: number): number {
  return Math.floor(at / DAY);
}

/** A home's history: one stored value a day, kept for 30 days, and the first to give way. */
export function createDayStore<T>(format: Omit<StoredFormat<T>, 'copies'>): DayStore<T> {
  const store = create<DayState<T>>(() => ({ days: {} }));
  let home = { id: '', files: new Map<number, Promise<StoredValue<T>>>() };
  let loading: Promise<unknown> = Promise.resolve();

  function openDay(day: number, { id, files } = home) {
    const name = getDayName(format.name, day);
    const file =
      files.get(day) ?? openStoredValue(id, { ...format, name, copies: 1 }, reportStorageProblem);
    files.set(day, file);
    return file;
  }

  async function prune(loaded: Record<number, T>) {
    const firstDay = getDayNumber(Date.now()) - KEPT_DAYS;
    const kept = Object.entries(loaded).filter(([day]) => Number(day) >= firstDay);
    store.setState({ days: Object.fromEntries(kept) });
    for (const day of home.files.keys()) if (day < firstDay) home.files.delete(day);
    await dropDaysBefore(firstDay).catch(() => reportStorageProblem('writeFailed'));
  }

  async function load(own: typeof home) {
    const days = await listDays(own.id, format.name).catch(() => []);
    const files = await Promise.all(days.map((day) => openDay(day, own)));
    if (home !== own) return;
    const entries = files.flatMap(({ value }, index) => (value ? [[days[index], value]] : []));
    await prune(Object.fromEntries(entries));
  }

  onScopeOpened('home', async (id) => {
    home = { id, files: new Map() };
    store.setState({ days: {} });
    loading = load(home);
  });

  const save: DayStore<T>['save'] = async (at, change) => {
    const own = home;
    const day = getDayNumber(at);
    await loading;
    const file = await openDay(day, own);
    if (home !== own) return false;
    const { days } = store.getState();
    const value = change(days[day]);
    // A wall tablet runs for weeks, so each new day prunes too.
    if (day in days) store.setState({ days: { ...days, [day]: value } });
    else await prune({ ...days, [day]: value });
    return file.write(store.getState().days[day] ?? value);
  };
  return Object.assign(store, { save, whenLoaded: () => loading });
}
