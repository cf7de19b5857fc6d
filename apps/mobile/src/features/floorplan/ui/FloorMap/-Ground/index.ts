export { FloorMapGround } from './FloorMap-Ground';
