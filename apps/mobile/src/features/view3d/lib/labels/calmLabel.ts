export type CalmLabel = 'words' | 'icon' | 'nothing';

const MOST_WORDED = 24;
const MOST_ICONS = 60;

/** How to label the guards that are in order, so that many of them do not bury the house. */
export function chooseCalmLabel(guardsInView: number, isRoomy: boolean): CalmLabel {
  if (guardsInView > MOST_ICONS) return 'nothing';
  return isRoomy && guardsInView <= MOST_WORDED ? 'words' : 'icon';
}
