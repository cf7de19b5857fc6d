export { FloorLabel } from './FloorLabel';
