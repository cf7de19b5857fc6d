import { isPlainPublic, parseHubAddress, type HubAddressProblem } from '../platform/hubAddress';

export type AiAddressProblem = HubAddressProblem | 'query';

/** The API's base from what people type or paste. Without a scheme, only a local one gets http. */
export function parseAiAddress(text: string): { url: string } | { problem: AiAddressProblem } {
  const [, scheme = '', authority = '', path = ''] =
    /^([a-z][a-z0-9+-]*:\/\/)?([^/?#]*)(.*)$/i.exec(text.replace(/\s/g, '')) ?? [];
  if (scheme + authority + path === '') return { problem: 'empty' };
  if (/[?#]/.test(path)) return { problem: 'query' };

  const parsed = parseHubAddress(`${scheme || 'http://'}${authority}`);
  if ('problem' in parsed) return parsed;
  const [typed = ''] = parsed.urls;
  const origin = !scheme && isPlainPublic(typed) ? typed.replace('http:', 'https:') : typed;
  const base = path.replace(/\/+$/, '').replace(/\/chat\/completions$/, '');
  return { url: origin + (path.length > 1 ? base : '/v1') };
}
