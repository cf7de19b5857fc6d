export { HouseCanvasScene } from './HouseCanvas-Scene';
