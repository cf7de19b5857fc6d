import { UpdateGate } from './updateGate';

test.each([
  ['screen', 'card'],
  ['card', 'screen'],
] as const)('updates wait for both gates, when the %s opens before the %s', (first, second) => {
  const screen = new UpdateGate();
  const gates = { screen, card: new UpdateGate(screen) };
  const sources = new Set<() => void>();
  const listener = jest.fn();
  const stop = gates.card.pass((notify) => {
    sources.add(notify);
    return () => sources.delete(notify);
  }, listener);

  for (const gate of Object.values(gates)) gate.setOpen(false);
  for (let change = 0; change < 3; change++) sources.forEach((notify) => notify());
  gates[first].setOpen(true);
  expect(listener).not.toHaveBeenCalled();
  gates[second].setOpen(true);
  expect(listener).toHaveBeenCalledTimes(1);

  stop();
  expect(sources.size).toBe(0);
});
