export { PlaceNewButton } from './PlaceNewButton';
