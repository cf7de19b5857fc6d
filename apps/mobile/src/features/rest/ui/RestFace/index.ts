export { RestFace } from './RestFace';
