import type { Format } from '@/hooks/format/createFormat';

function remember<Args extends unknown[]>(word: (...args: Args) => string) {
  const known = new Map<string, string>();
  return (...args: Args) => {
    const key = JSON.stringify(args);
    const words = known.get(key) ?? word(...args);
    known.set(key, words);
    return words;
  };
}

/** Events share a few phrases, and a new command leaves the others' words as they were. */
export function rememberWords(format: Format): Format {
  const t = remember(format.t as (key: string, values?: object) => string) as Format['t'];
  return { ...format, t, date: remember(format.date) };
}
