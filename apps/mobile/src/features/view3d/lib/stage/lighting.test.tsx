import { getLighting } from './lighting';

it('puts the sun where the plan’s north says', () => {
  const noon = { sun: { altitude: 0, azimuth: 180 }, daylight: 1, scheme: 'light' } as const;
  const near = (values: number[]) => values.map((value) => expect.closeTo(value));
  expect(getLighting({ ...noon, northDeg: 0 }).sun).toEqual(near([0, 0, 1]));
  expect(getLighting({ ...noon, northDeg: 90 }).sun).toEqual(near([-1, 0, 0]));
});
