export { FurniturePanel } from './FurniturePanel';
