export { PlanFileSection } from './PlanFileSection';
