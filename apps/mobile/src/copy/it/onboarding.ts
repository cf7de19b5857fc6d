import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'La tua casa, a colpo d’occhio',
  intro:
    'Guarda ogni stanza su una pianta viva, tocca una lampada per accenderla e scopri che cosa parte stasera.',
  privacy: 'Nessun account e nessun cloud. L’app parla solo con il tuo hub.',
  startHub: 'Collega Home Assistant',
  startDemo: 'Esplora la casa demo',
  openKnown: 'Apri {{name}}',
  hub: {
    title: 'Collega il tuo hub',
    why: 'Per vedere e comandare i tuoi dispositivi, l’app ha bisogno del permesso dell’hub: un token di accesso.',
    address: 'Indirizzo',
    addressHint: 'Quello con cui apri Home Assistant da casa.',
    remote: 'Indirizzo da fuori casa (facoltativo)',
    remoteHint: 'Usato quando il primo non risponde.',
    token: 'Token di accesso',
    tokenHint:
      'In Home Assistant apri il tuo profilo, poi Sicurezza, e crea un token di accesso a lungo termine.',
    remember: 'Ricorda su questo dispositivo',
    rememberHint:
      'Un browser non ha un portachiavi. Se non lo attivi, il token viene dimenticato alla chiusura della scheda.',
    connect: 'Collega',
  },
  problem: {
    empty: 'Scrivi l’indirizzo dell’hub, per esempio homeassistant.local:8123.',
    scheme: 'L’indirizzo deve iniziare con http o https, oppure con il nome dell’hub.',
    host: 'Non è un nome host o un indirizzo IP valido.',
    port: 'La porta deve essere un numero da 1 a 65535.',
    credentials: 'Togli nome utente e password dall’indirizzo.',
    unreachable:
      'A questo indirizzo non risponde nulla. Controllalo, e verifica che questo dispositivo sia sulla stessa rete e possa usarla.',
    notAHub: 'A questo indirizzo risponde qualcosa, ma non è Home Assistant. Controlla la porta.',
    mixedContent:
      'Questa pagina usa https, quindi il browser non le permette di chiamare un hub http. Usa l’indirizzo https dell’hub, oppure apri l’app in http.',
    noToken: 'Incolla un token di accesso.',
    denied:
      'L’hub ha rifiutato questo token. Controlla di averlo copiato per intero, oppure creane uno nuovo.',
    notStored:
      'Non è stato possibile salvare il token su questo dispositivo. Libera spazio e riprova.',
  },
  plain: {
    title: 'Inviare il token in chiaro?',
    message:
      '{{url}} è un indirizzo pubblico senza https, quindi chiunque lungo il percorso potrebbe leggere il token e comandare la tua casa.',
    confirm: 'Invia comunque',
  },
  pickHome: 'Scegli la tua casa',
  tooLarge: {
    title: 'Questa casa è troppo grande',
    message:
      'Ha {{has}} dispositivi e questa app ne apre fino a {{most}}. Nascondine o disabilitane alcuni in Home Assistant e si aprirà da sola.',
  },
  denied: {
    title: 'L’app ha bisogno del tuo permesso',
    hub: 'L’hub ha rifiutato il token di accesso. Senza un token valido l’app non può vedere né comandare i tuoi dispositivi.',
    demo: 'La casa demo è impostata per negare l’accesso. Senza permesso l’app non può vedere né comandare i suoi dispositivi.',
    anotherToken: 'Inserisci un altro token',
    allow: 'Consenti l’accesso',
    settings: 'Apri le impostazioni di sistema',
  },
  connection: {
    title: 'Connessione',
    demo: 'Una demo integrata. Qui nulla è reale.',
    link: {
      connecting: 'Connessione…',
      live: 'Connesso',
      lost: 'Disconnesso',
      denied: 'Accesso negato',
    },
    edit: 'Cambia indirizzo o token',
    switch: 'Scegli un’altra casa',
    signOut: 'Esci',
    signOutTitle: 'Uscire da {{name}}?',
    signOutMessage:
      'Il token viene rimosso da questo dispositivo. La pianta resta, per quando ti ricollegherai.',
  },
};
