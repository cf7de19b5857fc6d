export { HomeAnswers } from './HomeAnswers';
