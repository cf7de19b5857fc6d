export { createChatClient } from './chatCompletions';
export { standInAi } from './standIn';
