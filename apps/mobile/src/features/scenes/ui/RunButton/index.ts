export { RunButton } from './RunButton';
