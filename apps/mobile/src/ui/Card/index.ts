export { Card } from './Card';
export type { CardTint } from './Card.typings';
