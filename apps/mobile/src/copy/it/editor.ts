import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  title: 'La tua pianta',
  start: {
    auto: 'Disponi le mie stanze',
    nothing: 'La tua casa non ha ancora stanze o dispositivi. Puoi comunque disegnarla.',
    noAnswer:
      'La tua casa non ha risposto, quindi le stanze non sono note. Riprova quando è connessa.',
  },
};
