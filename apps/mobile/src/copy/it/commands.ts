import type { commands as english } from '../en/commands';

export const commands: typeof english = {
  failed: '{{name}}: {{reason}}',
  passedOver_one: 'Un dispositivo è rimasto com’era: va comandato da solo',
  passedOver_other: '{{count}} dispositivi sono rimasti com’erano: vanno comandati uno per uno',
  turnedOff_one: '{{count}} dispositivo spento',
  turnedOff_other: '{{count}} dispositivi spenti',
  ask: {
    unlock: {
      title: 'Sbloccare {{name}}?',
      message: 'Chiunque sia alla porta potrà entrare.',
      confirm: 'Sblocca',
    },
    lock: {
      title: 'Bloccare {{name}}?',
      message: 'Questa serratura richiede il codice.',
      confirm: 'Blocca',
    },
    disarm: {
      title: 'Disinserire {{name}}?',
      message: 'L’allarme smetterà di sorvegliare la casa.',
      confirm: 'Disinserisci',
    },
    arm: {
      title: 'Inserire {{name}}?',
      message: 'Questo allarme richiede il codice.',
      confirm: 'Inserisci',
    },
    open: {
      title: 'Aprire {{name}}?',
      message: 'Chiunque sia fuori potrà entrare.',
      confirm: 'Apri',
    },
    cutPower: {
      title: 'Spegnere {{name}}?',
      message: 'Questa presa è protetta. Ciò che vi è collegato resterà senza corrente.',
      confirm: 'Spegni',
    },
    scene: {
      title: 'Avviare {{name}}?',
      guarded: 'Questa scena può sbloccare, aprire, disinserire o spegnere: {{names}}.',
      unknown:
        'L’hub non dice che cosa cambia questa scena, quindi potrebbe sbloccare o aprire qualcosa.',
      confirm: 'Avvia',
    },
  },
};
