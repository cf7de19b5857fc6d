import type { Format } from '@/hooks/format/createFormat';

type Translate = (key: string, values?: object) => string;

/** Hundreds of events share a few phrases, and looking one up costs more than laying out its marker. */
export function rememberWords(format: Format): Format {
  const translate = format.t as Translate;
  const phrases = new Map<string, string>();
  const t: Translate = (key, values) => {
    const id = values ? key + JSON.stringify(values) : key;
    const phrase = phrases.get(id) ?? translate(key, values);
    phrases.set(id, phrase);
    return phrase;
  };
  return { ...format, t: t as Format['t'] };
}
