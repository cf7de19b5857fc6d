import type { ribbon as english } from '../en/ribbon';

export const ribbon: typeof english = {
  title: 'La tua giornata',
  now: 'Ora',
  backToNow: 'Torna a ora',
  preview: 'Anteprima · {{moment}}',
  nextChange: '{{state}} alle {{time}}',
  day: {
    yesterday: 'Ieri',
    today: 'Oggi',
    tomorrow: 'Domani',
  },
  sunrise: 'Alba',
  sunset: 'Tramonto',
  you: 'Tu',
  command: '{{name}}: {{state}}',
  goneAccessory: 'Un dispositivo rimosso',
  goneAutomation: 'Un’automazione eliminata',
  untitled: 'Evento',
  allDay: 'tutto il giorno',
  moments_one: '{{count}} momento',
  moments_other: '{{count}} momenti',
  more: '{{count}} in più',
  holdHint: 'Tieni premuto il nastro e trascina per vedere la casa a un’altra ora.',
  status: {
    ran: 'Eseguita',
    upcoming: 'In programma',
    ifConditions: 'In programma, se valgono le condizioni',
    repeats: 'In programma, e si ripete spesso',
    skipped: 'Saltata',
    mayNotApply: 'Saltata, ma il salto potrebbe non valere',
    missed: 'L’app era chiusa, quindi il salto potrebbe non essere valso',
    failed: 'Errore',
    calendar: 'Dal tuo calendario',
  },
  source: {
    tap: 'Da te',
    filterOff: 'Da te, con Spegni tutto',
    ai: 'Da te, su suggerimento',
    alarm: 'Da te, dall’allarme',
  },
  onCondition: {
    title: 'Su condizione',
    label: 'Su condizione: {{count}}',
    caption: 'Partono quando succede qualcosa, quindi non hanno un orario',
  },
  skip: {
    action: 'Non stavolta',
    takeBack: 'Eseguila comunque',
    needsApp:
      'Tieni aperta l’app fino a poco dopo l’orario. Se non è in esecuzione, il salto non può essere rispettato.',
    otherTriggers:
      'Un salto la sospende dalle {{from}} alle {{to}}, anche per le altre attivazioni.',
    tooClose: 'Riparte troppo presto per saltare solo questa volta. Puoi disattivarla in Routine.',
    resumedLate:
      '{{name}} è rimasta disattivata dopo il salto mentre l’app era chiusa. Ora è di nuovo attiva.',
    stillOff: {
      title: 'Riattivare {{name}}?',
      message: 'È ancora disattivata dopo l’esecuzione che hai saltato.',
      confirm: 'Riattiva',
    },
  },
  calendar: {
    title: 'Calendario',
    show: 'Mostra gli eventi sul nastro',
    source: {
      device: 'Dai calendari di questo dispositivo. Non lo lasciano mai.',
      hub: 'Dai calendari del tuo hub, perché un browser non ne ha',
      demo: 'Dal calendario della casa demo',
    },
    denied:
      'L’accesso al calendario è negato, quindi gli eventi sono disattivati. Puoi consentirlo nelle impostazioni di sistema.',
  },
  location: {
    title: 'Posizione',
    source: {
      platform: 'Alba, tramonto e luce seguono la posizione della tua casa',
      own: 'Alba, tramonto e luce seguono la posizione che hai impostato',
      none: 'Impostala per vedere alba, tramonto e luce del giorno',
    },
    latitude: 'Latitudine',
    longitude: 'Longitudine',
    outOfRange: 'Scrivi un numero da -{{limit}} a {{limit}}',
    save: 'Salva posizione',
    saved: 'Posizione salvata',
    locate: 'Usa quella del dispositivo',
    reset: 'Usa quella della casa',
    denied: 'L’accesso alla posizione è negato. Scrivi latitudine e longitudine.',
    unavailable: 'Il dispositivo non sa dove si trova. Scrivi latitudine e longitudine.',
  },
};
