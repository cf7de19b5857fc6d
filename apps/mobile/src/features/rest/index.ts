export { IdleWatcher } from './ui/IdleWatcher';
export { RestScreen } from './ui/RestScreen';
