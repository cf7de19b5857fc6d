export { PinnedLabel } from './PinnedLabel';
