export { DeviceDot } from './DeviceDot';
