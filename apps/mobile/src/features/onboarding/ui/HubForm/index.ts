export { HubForm } from './HubForm';
