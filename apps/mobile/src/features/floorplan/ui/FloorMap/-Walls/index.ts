export { FloorMapWalls } from './FloorMap-Walls';
