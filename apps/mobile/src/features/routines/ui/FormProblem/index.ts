export { FormProblem } from './FormProblem';
