export { ReadingSheet } from './ReadingSheet';
