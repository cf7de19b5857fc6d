import fc from 'fast-check';

import { isPlainPublic, parseHubAddress } from './hubAddress';

describe('parseHubAddress', () => {
  it.each([
    'http://192.168.1.20:8123',
    '  HTTP://192.168.1.20:8123/  ',
    'http://192.168.1.20:8123/lovelace/0?edit=1#top',
    'http:/192.168.1.20 : 8123',
    'http//192,168,1,20:8123',
    'ws://192.168.1.20:8123/api/websocket',
    '\u200bhttp://192.168.1.20:8123\n',
  ])('reads %j like the clean form', (text) => {
    expect(parseHubAddress(text)).toEqual({ urls: ['http://192.168.1.20:8123'] });
  });

  it.each([
    ['Hub.Local:8124', ['https://hub.local:8124', 'http://hub.local:8124']],
    [
      'hub.local/',
      ['https://hub.local:8123', 'https://hub.local', 'http://hub.local:8123', 'http://hub.local'],
    ],
    ['https://home.example.org', ['https://home.example.org', 'https://home.example.org:8123']],
    ['https://home.example.org:443', ['https://home.example.org']],
    ['http://[FD00::1]:8123/', ['http://[fd00::1]:8123']],
    ['http://fd00::1', ['http://[fd00::1]', 'http://[fd00::1]:8123']],
    ['httpd:81', ['https://httpd:81', 'http://httpd:81']],
  ])('fills in what %j leaves out, https first', (text, urls) => {
    expect(parseHubAddress(text)).toEqual({ urls });
  });

  it.each([
    ['  ', 'empty'],
    ['ftp://hub.local', 'scheme'],
    ['constructor://hub.local', 'scheme'],
    ['http://', 'host'],
    ['my hub', 'host'],
    ['192.168.1', 'host'],
    ['192.168.1.256', 'host'],
    ['192.168.010.1', 'host'],
    ['[fd00::1::2]', 'host'],
    ['hub.local:0', 'port'],
    ['hub.local:81234', 'port'],
    ['hub.local:81a', 'port'],
    ['http://me:secret@hub.local', 'credentials'],
  ])('names what is wrong with %j', (text, problem) => {
    expect(parseHubAddress(text)).toEqual({ problem });
  });

  it('reads its own output back unchanged', () => {
    const typed = fc.oneof(fc.webUrl(), fc.domain(), fc.ipV4(), fc.ipV6(), fc.string());
    fc.assert(
      fc.property(typed, (text) => {
        const parsed = parseHubAddress(text);
        for (const url of 'urls' in parsed ? parsed.urls : []) {
          expect(parseHubAddress(url)).toMatchObject({ urls: expect.arrayContaining([url]) });
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('isPlainPublic', () => {
  it.each([
    'http://home.example.org',
    'http://203.0.113.9:8123',
    'http://172.32.0.1',
    'http://10.example.org',
    'http://[2001:db8::1]:8123',
  ])('flags %s', (url) => expect(isPlainPublic(url)).toBe(true));

  it.each([
    'https://home.example.org',
    'http://homeassistant.local:8123',
    'http://homeassistant:8123',
    'http://192.168.1.20',
    'http://172.16.0.2',
    'http://100.100.1.2:8123',
    'http://[fd00::1]:8123',
  ])('passes %s', (url) => expect(isPlainPublic(url)).toBe(false));
});
