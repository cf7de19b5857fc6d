export { HouseView } from './HouseView';
