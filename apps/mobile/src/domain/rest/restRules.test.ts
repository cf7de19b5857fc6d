import { HOUR } from '../time/durations';
import { isNight, isTabletSized } from './restRules';

const listNightHours = (start: number, end: number) =>
  Array.from({ length: 24 }, (_, hour) => hour).filter((hour) =>
    isNight(hour * HOUR, { nightStart: start * HOUR, nightEnd: end * HOUR }),
  );

test('night hours may cross midnight, lie within a day, or be none', () => {
  expect(listNightHours(22, 3)).toEqual([0, 1, 2, 22, 23]);
  expect(listNightHours(1, 4)).toEqual([1, 2, 3]);
  expect(listNightHours(7, 7)).toEqual([]);
});

test('a phone on its side is no tablet', () => {
  expect(isTabletSized({ width: 932, height: 430 })).toBe(false);
  expect(isTabletSized({ width: 600, height: 960 })).toBe(true);
});
