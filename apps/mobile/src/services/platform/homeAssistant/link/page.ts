/** The scheme of the page that the app runs in. A phone has no page, and none of its limits. */
export function getPageScheme(): 'http' | 'https' | null {
  return null;
}
