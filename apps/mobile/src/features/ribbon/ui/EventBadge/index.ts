export { EventBadge } from './EventBadge';
