export function SamplerLifecycle() {
  return null;
}
