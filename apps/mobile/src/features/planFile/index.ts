export { useImport } from './lib/useImport';
export { ImportSheet } from './ui/ImportSheet';
export { PlanFileSection } from './ui/PlanFileSection';
