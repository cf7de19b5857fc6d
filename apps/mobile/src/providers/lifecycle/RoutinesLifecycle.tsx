export function RoutinesLifecycle() {
  return null;
}
