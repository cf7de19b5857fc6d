export { TargetListItem } from './TargetList-Item';
