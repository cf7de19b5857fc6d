export function ControlsHost() {
  return null;
}
