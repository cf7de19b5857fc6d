export { ConditionListItem } from './ConditionList-Item';
