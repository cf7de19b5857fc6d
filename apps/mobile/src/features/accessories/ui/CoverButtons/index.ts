export { CoverButtons } from './CoverButtons';
