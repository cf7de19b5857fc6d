import type { environment as english } from '../en/environment';

export const environment: typeof english = {
  aspect: 'Cosa mostrare',
  search: 'Cerca una stanza o un sensore',
  more: 'Mostra altri ({{count}})',
  none: {
    title: 'Nessun sensore lo misura',
    message: 'Aggiungine uno alla casa e il suo grafico comparirà qui.',
  },
  noMatch: { title: 'Nessun risultato', message: 'Prova con un’altra stanza o un altro sensore.' },
};
