export { StateControlsCover } from './StateControls-Cover';
