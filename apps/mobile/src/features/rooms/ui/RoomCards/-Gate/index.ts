export { RoomCardsGate } from './RoomCards-Gate';
