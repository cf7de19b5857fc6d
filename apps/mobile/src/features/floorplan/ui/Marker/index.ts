export { Marker } from './Marker';
export { MARKER_SIZE, styles as markerStyles } from './Marker.styles';
