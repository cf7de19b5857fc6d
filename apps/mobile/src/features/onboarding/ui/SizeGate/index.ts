export { SizeGate } from './SizeGate';
