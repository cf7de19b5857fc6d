export { IdleWatcher } from './ui/IdleWatcher';
