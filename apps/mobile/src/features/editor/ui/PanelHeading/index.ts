export { PanelHeading } from './PanelHeading';
