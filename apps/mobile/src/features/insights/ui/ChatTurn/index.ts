export { ChatTurn } from './ChatTurn';
