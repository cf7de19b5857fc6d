export { Searchable } from './Searchable';
