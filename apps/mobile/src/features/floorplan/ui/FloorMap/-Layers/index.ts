export { FloorMapLayers } from './FloorMap-Layers';
