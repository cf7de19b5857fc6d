import type { failure as english } from '../en/failure';

export const failure: typeof english = {
  unreachable: 'La casa non è raggiungibile',
  notAHub: 'A quell’indirizzo risponde qualcosa, ma non è Home Assistant',
  mixedContent:
    'Questa pagina usa https, quindi il browser non le permette di chiamare un indirizzo http',
  timeout: 'Nessuna risposta in tempo',
  noResponse: 'Nessuna risposta',
  notAllowed: 'Il tuo utente di Home Assistant non ha il permesso di farlo',
  blockedOrigin:
    'Home Assistant non accetta modifiche da questa pagina. Aggiungi il suo indirizzo alle origini CORS consentite, in Impostazioni, Sistema, Rete',
  notLoaded:
    'Home Assistant non ha caricato la modifica. Includi scenes.yaml e automations.yaml nella sua configurazione',
  wrongCode: 'Il codice non è stato accettato',
  unsupported: 'Non può farlo',
  refused: 'La casa ha rifiutato la richiesta',
  jammed: 'La serratura è inceppata',
};
