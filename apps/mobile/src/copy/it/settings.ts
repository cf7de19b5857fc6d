import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Impostazioni',
  language: { title: 'Lingua', system: 'Come il dispositivo' },
  demo: {
    title: 'Casa demo',
    caption: 'Simula un problema, per vedere cosa fa l’app.',
    delay: 'Ritardo dei comandi',
    atOnce: 'Nessuno',
    seconds: '{{seconds}} s',
    failing: 'I dispositivi non rispondono',
    offline: 'Interrompi la connessione',
    denied: 'Nega il permesso',
    incidents: 'Simula un’emergenza',
    intrusion: 'Fai scattare l’allarme',
    smoke: 'Fumo',
    leak: 'Perdita d’acqua',
    clear: 'Azzera fumo e perdita',
    plan: 'Pianta',
    emptyPlan: 'Parti da una pianta vuota',
    emptied: 'La pianta è vuota',
    furnishedPlan: 'Ripristina la pianta arredata',
    furnished: 'La pianta arredata è tornata',
  },
};
