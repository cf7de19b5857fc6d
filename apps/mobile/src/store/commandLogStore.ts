import * as v from 'valibot';

import { manualCommandSchema, type ManualCommand } from '@/domain/commands/manualCommand';

import { createDayStore } from './createDayStore';

/** Each day's commands, oldest first. */
export const useCommandLogStore = createDayStore({
  name: 'commands',
  version: 1,
  schema: v.array(manualCommandSchema),
});

/** Commands given together share one time, and are logged in one write. */
export function logCommands(commands: ManualCommand[]): void {
  const [first] = commands;
  if (first) void useCommandLogStore.save(first.at, (day = []) => [...day, ...commands]);
}

export function logFailures(commands: ManualCommand[]): void {
  const [first] = commands;
  if (!first) return;
  const ids = new Set(commands.map(({ id }) => id));
  void useCommandLogStore.save(first.at, (day = []) =>
    day.map((command) => (ids.has(command.id) ? { ...command, failed: true } : command)),
  );
}
