export { FlatFallback } from './FlatFallback';
