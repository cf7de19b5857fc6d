export { ClusterSheet } from './ClusterSheet';
