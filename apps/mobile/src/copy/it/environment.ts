import type { environment as english } from '../en/environment';

export const environment: typeof english = {
  aspect: 'Cosa mostrare',
  search: 'Cerca una stanza o un sensore',
  none: {
    title: 'Nessun sensore lo misura',
    message: 'Aggiungine uno alla casa e il suo grafico comparirà qui.',
  },
};
