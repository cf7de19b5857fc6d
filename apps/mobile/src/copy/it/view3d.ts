import type { view3d as english } from '../en/view3d';

export const view3d: typeof english = {
  title: 'Vista 3D',
  scene: 'La tua casa in 3D',
  layers: 'Livelli',
  reset: 'Ripristina la vista',
  topView: 'Vista dall’alto',
  arrangement: { stacked: 'Uniti', apart: 'Separati' },
  activity: { heating: 'riscaldamento acceso', cooling: 'raffrescamento acceso' },
  roomsAt_one: '{{level}}: {{count}} stanza',
  roomsAt_other: '{{level}}: {{count}} stanze',
  replay: {
    label: 'Rivedi le ultime 24 ore',
    span: 'Ultime 24 h',
    viewOnly: 'Solo visione',
    now: 'Adesso',
  },
  openFor: 'Aperta da {{time}}',
  motionAgo: 'Movimento {{time}} fa',
  alarm: 'Allarme: {{state}}',
  key: {
    secure: 'Chiusa',
    open: 'Aperta, sbloccata',
    silent: 'Non risponde',
    none: 'Senza sensore',
  },
  empty: {
    title: 'Non ci sono stanze da cui partire',
    message: 'Disponi le stanze con un tocco, o disegnale, e la tua casa sorge dalla pianta.',
  },
  unavailable: {
    title: 'Questo dispositivo non può disegnare in 3D',
    message: 'La sua grafica 3D (WebGL 2) manca o è disattivata, quindi ecco la mappa.',
  },
};
