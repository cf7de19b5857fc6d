export { ArrangeRow } from './ArrangeRow';
