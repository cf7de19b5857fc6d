export { MapScreen as default } from '@/features/floorplan';
