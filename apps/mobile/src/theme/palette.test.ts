import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { getLampColor } from './lampColor';
import { PALETTES } from './palette';
import { COMFORT_COLORS } from './planColors';
import { getSkyColors } from './skyColor';

extend([a11yPlugin]);

const listFaint = (pairs: string[][], least: number) =>
  pairs.filter(([ink = '', ground]) => colord(ink).contrast(ground) < least);

describe.each(['light', 'dark'] as const)('%s', (scheme) => {
  const palette = PALETTES[scheme];

  test('text reads on every ground that it is put on', () => {
    const { page, surface, text, muted } = palette;
    const roles = ['accent', 'success', 'warning', 'danger', 'cool'] as const;
    const tints = [...roles.map((role) => palette[`${role}Tint`]), palette.lampTint];
    const pairs = [
      ...[page, surface, ...tints].flatMap((ground) => [
        [text, ground],
        [muted, ground],
      ]),
      ...roles.flatMap((role) =>
        [page, surface, palette[`${role}Tint`]].map((ground) => [palette[role], ground]),
      ),
      ...Object.values(COMFORT_COLORS[scheme]).map((tint) => [text, tint]),
      [palette.onButton, palette.button],
      [palette.lampInk, palette.lampTint],
      [surface, palette.danger],
    ];
    expect(listFaint(pairs, 4.5)).toEqual([]);
    expect(
      listFaint(
        [
          [palette.outline, page],
          [palette.outline, surface],
        ],
        3,
      ),
    ).toEqual([]);
  });

  test('text reads on the sky at every hour', () => {
    const pairs = Array.from({ length: 51 }, (_, step) => step / 50).flatMap((daylight) => {
      const { muted } = daylight < 0.3 ? PALETTES.dark : palette;
      return getSkyColors(scheme, daylight, 0.3).map((sky) => [muted, sky]);
    });
    expect(listFaint(pairs, 4.5)).toEqual([]);
  });
});

test("a lamp's icon reads on every colour of light", () => {
  const fills = Array.from({ length: 36 }, (_, step) =>
    getLampColor({ color: { hue: step * 10, saturation: 100 } }),
  );
  expect(
    listFaint(
      fills.map((fill) => [PALETTES.light.onLamp, fill]),
      3,
    ),
  ).toEqual([]);
});
