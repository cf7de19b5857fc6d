export { IdleWatcher } from './IdleWatcher';
