export type HubAddressProblem =
  | 'empty'
  /** A scheme other than http or https. */
  | 'scheme'
  /** Neither a host name nor an IP address. */
  | 'host'
  /** Not a number from 1 to 65535. */
  | 'port'
  /** Holds a user name or password, which the hub does not take. */
  | 'credentials';

/** The URLs to try, best first, each holding a scheme, host and port only. */
export type ParsedHubAddress = { urls: string[] } | { problem: HubAddressProblem };

type Scheme = 'http' | 'https';

const HUB_PORT = 8123;
const STANDARD_PORT = { http: 80, https: 443 };
const SCHEMES: Record<string, Scheme> = { http: 'http', https: 'https', ws: 'http', wss: 'https' };

const LABEL = /^(?!-)[a-z0-9_\u00a1-\uffff-]{1,63}$/;
const PRIVATE_NAME = /^[^.]+$|\.(local|localhost|localdomain|lan|home|internal|home\.arpa)$/;
const PRIVATE_IPV4 =
  /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][0-9a-f]{2}:|fe[89ab][0-9a-f]:)/;

function isIpv4(host: string): boolean {
  const parts = host.split('.');
  // A leading zero would be read as octal, and so as another address.
  return parts.length === 4 && parts.every((part) => /^(0|[1-9]\d*)$/.test(part) && +part <= 255);
}

function isIpv6(address: string): boolean {
  const halves = address.split('::');
  const groups = halves.flatMap((half) => (half === '' ? [] : half.split(':')));
  if (!groups.every((group) => /^[0-9a-f]{1,4}$/.test(group))) return false;
  return halves.length === 1 ? groups.length === 8 : halves.length === 2 && groups.length < 8;
}

function isHost(host: string): boolean {
  if (host.startsWith('[')) return host.endsWith(']') && isIpv6(host.slice(1, -1));
  if (/(^|\.)(\d+|0x[0-9a-f]*)$/.test(host)) return isIpv4(host);
  return host.split('.').every((label) => LABEL.test(label));
}

function isPrivateHost(host: string): boolean {
  if (host.startsWith('[')) return PRIVATE_IPV6.test(host);
  return isIpv4(host) ? PRIVATE_IPV4.test(host) : PRIVATE_NAME.test(host);
}

function splitAuthority(authority: string): { host: string; port: string | undefined } {
  if (isIpv6(authority)) return { host: `[${authority}]`, port: undefined };
  const [, host = '', port] = /^(\[.*\]|[^:]*)(?::(.*))?$/.exec(authority) ?? [];
  // A phone's number pad offers a comma where the language writes decimals with one.
  const dotted = /^[\d.,]+$/.test(host) ? host.replace(/,/g, '.') : host;
  return { host: dotted.replace(/\.$/, ''), port: port || undefined };
}

function formatUrl(scheme: Scheme, host: string, port: number): string {
  return port === STANDARD_PORT[scheme] ? `${scheme}://${host}` : `${scheme}://${host}:${port}`;
}

/** Reads an address as people type or paste it, and fills in a missing scheme or port. */
export function parseHubAddress(text: string): ParsedHubAddress {
  const tidy = text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .trim()
    .replace(/\s*([:./])\s*/g, '$1')
    .toLowerCase();
  if (tidy === '') return { problem: 'empty' };

  const [, typedScheme, authority = ''] =
    /^(?:([a-z][a-z0-9+-]*):\/\/|\/\/)?([^/?#\\]*)/.exec(tidy.replace(/^(https?):?\/+/, '$1://')) ??
    [];
  if (typedScheme && !Object.keys(SCHEMES).includes(typedScheme)) return { problem: 'scheme' };
  if (authority.includes('@')) return { problem: 'credentials' };

  const { host, port } = splitAuthority(authority);
  if (!isHost(host)) return { problem: 'host' };
  if (port && !(/^\d+$/.test(port) && +port >= 1 && +port <= 65535)) return { problem: 'port' };

  const scheme = typedScheme ? SCHEMES[typedScheme] : undefined;
  const schemes: Scheme[] = scheme ? [scheme] : ['https', 'http'];
  const listPorts = (each: Scheme) => {
    if (port) return [+port];
    return !scheme && isPrivateHost(host)
      ? [HUB_PORT, STANDARD_PORT[each]]
      : [STANDARD_PORT[each], HUB_PORT];
  };
  return { urls: schemes.flatMap((each) => listPorts(each).map((n) => formatUrl(each, host, n))) };
}

/** Whether the token would cross the internet unencrypted. Takes a URL from `parseHubAddress`. */
export function isPlainPublic(url: string): boolean {
  const [, authority] = /^http:\/\/([^/]*)/.exec(url) ?? [];
  return authority !== undefined && !isPrivateHost(splitAuthority(authority).host);
}
