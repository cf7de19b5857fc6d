import type { placement as english } from '../en/placement';

export const placement: typeof english = {
  title: 'Posiziona i dispositivi',
  heading: 'Posiziona',
  step: 'Passo {{position}} di {{total}}',
  roomless: 'Senza stanza',
  progress: '{{placed}} su {{total}} posizionati',
  previous: 'Stanza precedente',
  next: 'Stanza successiva',
  hint: 'Trascina qui un dispositivo, o toccalo e poi tocca il suo posto.',
  hintComplete: 'Tutti posizionati. Trascinane uno o tocca Fatto.',
  hintChosen: 'Tocca dove si trova {{name}}.',
  skip: 'Salta',
  skipNamed: 'Salta {{name}}',
  hide: 'Non in mappa',
  hideNamed: 'Non in mappa: {{name}}',
  status: {
    waiting: 'Da posizionare',
    skipped: 'Saltato',
    placed: 'Posizionato',
    hidden: 'Non in mappa',
  },
  placeRoom: 'Posiziona questi',
  placeRoomNamed: 'Posiziona questi: tutti in {{name}}',
  placeAll: 'Posiziona tutti',
  empty: {
    noRooms: 'Non c’è ancora una stanza per i dispositivi',
    noDevices: 'La tua casa non ha dispositivi da posizionare',
    loading: 'In attesa dei dispositivi della tua casa',
  },
};
