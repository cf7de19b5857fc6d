export { HouseCanvas } from './HouseCanvas';
