export { FloorSheet } from './FloorSheet';
