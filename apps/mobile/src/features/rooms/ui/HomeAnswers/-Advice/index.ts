export { HomeAnswersAdvice } from './HomeAnswers-Advice';
