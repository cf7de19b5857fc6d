export { AppProviders } from './AppProviders';
export { HomeProvider } from './HomeProvider';
