/** Readers for values from the hub. Each gives nothing for a value of the wrong type. */

export function asRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

export function asList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function asText(value: unknown): string | undefined {
  return (typeof value === 'string' && value.trim()) || undefined;
}

/** States are always strings, and some integrations send attributes as strings too. */
export function asNumber(value: unknown): number | undefined {
  const number = typeof value === 'number' ? value : Number(asText(value));
  return Number.isFinite(number) ? number : undefined;
}

export function asPercent(value: unknown): number | undefined {
  const number = asNumber(value);
  return number !== undefined && number >= 0 && number <= 100 ? number : undefined;
}

/** Looks a word from the hub up in a table, without reaching the table's prototype. */
export function lookUp<T>(table: Readonly<Record<string, T>>, word: unknown): T | undefined {
  const isKey = typeof word === 'string' && Object.prototype.hasOwnProperty.call(table, word);
  return isKey ? table[word] : undefined;
}

/** The hub's word for one of our values. */
export function findWord<T>(
  table: Readonly<Record<string, T>>,
  value: NoInfer<T> | undefined,
): string | undefined {
  return Object.keys(table).find((word) => table[word] === value);
}

export function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

/** Drops undefined fields, since an absent field is what "unknown" means to the app. */
export function compact<T extends object>(fields: T): T {
  const kept: Partial<T> = {};
  for (const key in fields) if (fields[key] !== undefined) kept[key] = fields[key];
  return kept as T;
}

/** Deep equality of JSON-like values. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every((key) => isSame(asRecord(a)[key], asRecord(b)[key]))
  );
}
