export { ReadOnlyNotice } from './ReadOnlyNotice';
