export { Marker } from './Marker';
export { styles as markerStyles } from './Marker.styles';
