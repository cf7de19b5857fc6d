export function getPageScheme(): 'http' | 'https' | null {
  return window.location.protocol === 'https:' ? 'https' : 'http';
}
