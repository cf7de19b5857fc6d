export { FitButton } from './FitButton';
