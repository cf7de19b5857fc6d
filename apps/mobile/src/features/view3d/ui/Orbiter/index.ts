export { Orbiter } from './Orbiter';
