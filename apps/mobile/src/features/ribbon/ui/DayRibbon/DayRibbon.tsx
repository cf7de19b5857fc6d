export function DayRibbon() {
  return null;
}
