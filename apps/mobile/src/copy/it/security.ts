import type { security as english } from '../en/security';

export const security: typeof english = {
  alarm: 'Allarme',
  open_one: '{{count}} aperta',
  open_other: '{{count}} aperte',
  unlocked_one: '{{count}} sbloccata',
  unlocked_other: '{{count}} sbloccate',
  unknown_one: '{{count}} incerta',
  unknown_other: '{{count}} incerte',
  allLocked: 'Tutto bloccato',
  allClosed: 'Tutto chiuso',
  noSensors: 'Nessun sensore',
  alert: {
    alarm: 'È scattato l’allarme',
    countdown: 'L’allarme sta per scattare',
    smoke: 'Rilevato fumo',
    leak: 'Rilevata una perdita d’acqua',
  },
  disarm: 'Disinserisci',
  viewSensors: 'Vedi i sensori',
};
