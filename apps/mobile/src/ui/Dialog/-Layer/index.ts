export { DialogLayer } from './Dialog-Layer';
