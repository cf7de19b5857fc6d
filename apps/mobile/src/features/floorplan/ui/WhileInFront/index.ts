export { WhileInFront } from './WhileInFront';
