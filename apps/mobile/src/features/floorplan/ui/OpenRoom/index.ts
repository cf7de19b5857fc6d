export { OpenRoom } from './OpenRoom';
