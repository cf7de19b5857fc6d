export { OpeningPanel } from './OpeningPanel';
