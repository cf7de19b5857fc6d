export function InsightsLifecycle() {
  return null;
}
