import type { scenes as english } from '../en/scenes';

export const scenes: typeof english = {
  routines: 'Routine',
  title: 'Scene',
  add: 'Nuova scena',
  edit: 'Modifica scena',
  search: 'Cerca tra le scene',
  run: 'Avvia',
  ran: 'Scena avviata: {{name}}',
  runNamed: 'Avvia {{name}}',
  devices_one: '{{count}} dispositivo',
  devices_other: '{{count}} dispositivi',
  unknownMembers: 'Dispositivi non elencati',
  readOnly: 'Sola lettura',
  tilted: 'Lamelle al {{percent}}',
  stopped: 'Fermo',
  empty: {
    title: 'Ancora nessuna scena',
    message: 'Una scena imposta più dispositivi con un tocco.',
    action: 'Crea la prima scena',
  },
  notEditable:
    'Questa scena contiene più di quanto l’editor possa conservare, o viene da un’altra app, quindi è mostrata così com’è. Modificala dove è stata creata.',
  notAdmin:
    'Solo un amministratore di Home Assistant può vedere quando partono le automazioni, saltarne una o modificare scene e automazioni. Collegati con il token di un amministratore in Impostazioni.',
  loadFailed: 'Impossibile caricare',
  gone: 'Non è più nella tua casa',
  editor: {
    name: 'Nome',
    badName: 'Scegli un nome di al massimo {{max}} caratteri',
    devices: 'Dispositivi',
    devicesCaption: 'Toccane uno per sceglierne lo stato. Nulla cambia finché non avvii la scena.',
    addDevice: 'Aggiungi un dispositivo',
    noDevices: 'Aggiungi almeno un dispositivo',
    remove: 'Rimuovi {{name}}',
    search: 'Cerca dispositivi e stanze',
    noneToPick: 'La tua casa non ha altri dispositivi adatti.',
    saved: 'Hai salvato {{name}}',
    discard: {
      title: 'Uscire senza salvare?',
      message: 'Le modifiche andranno perse.',
      confirm: 'Esci',
    },
    delete: {
      title: 'Eliminare {{name}}?',
      message: 'Non si può annullare.',
      used: 'Non si può annullare, e queste automazioni la usano: {{names}}.',
    },
  },
};
