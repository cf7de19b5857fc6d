import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  nav: {
    map: 'Mappa',
    rooms: 'Stanze',
    routines: 'Routine',
    insights: 'Analisi',
    settings: 'Impostazioni',
  },
  demo: 'Demo',
  link: {
    connecting: 'Connessione alla casa…',
    lost: 'Connessione con la casa interrotta. Ciò che vedi non è aggiornato.',
    failed: 'La casa non ha elencato i suoi dispositivi.',
  },
  storage: {
    title: 'I tuoi dati salvati',
    usedCopy:
      'Alcuni dati salvati non erano leggibili, quindi è stata aperta l’ultima copia valida. La copia danneggiata è stata messa da parte.',
    usedDefaults:
      'Alcuni dati salvati non erano leggibili, quindi l’app è ripartita da zero per quella parte. I dati illeggibili sono stati messi da parte, non sovrascritti.',
    newerVersion:
      'Alcuni dati sono stati salvati da una versione più recente dell’app. Sono intatti e si riapriranno dopo l’aggiornamento.',
    writeFailed:
      'L’ultima modifica non è stata salvata e andrà persa alla chiusura dell’app. Libera spazio su questo dispositivo e riprova.',
  },
  otherHub: {
    title: 'È la stessa casa?',
    message:
      'Nessuno dei dispositivi sulla mappa è più su questo hub. Potrebbe essere stato azzerato, o essere un altro. Toglierli dalla mappa?',
    confirm: 'Toglili',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'La pianta e le impostazioni sono al sicuro.',
  },
  notFound: 'A questo indirizzo non c’è nulla',
  toMap: 'Vai alla mappa',
};
