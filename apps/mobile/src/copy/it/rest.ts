import type { rest as english } from '../en/rest';

export const rest: typeof english = {
  wake: 'Torna alla mappa',
  age: 'Aggiornato {{age}} fa',
  weather: {
    sunny: 'Soleggiato',
    clearNight: 'Sereno',
    partlyCloudy: 'Poco nuvoloso',
    cloudy: 'Nuvoloso',
    fog: 'Nebbia',
    rain: 'Pioggia',
    pouring: 'Pioggia forte',
    snow: 'Neve',
    sleet: 'Nevischio',
    hail: 'Grandine',
    storm: 'Temporale',
    windy: 'Vento',
    exceptional: 'Tempo insolito',
  },
  settings: {
    title: 'Schermata di riposo',
    caption:
      'Un orologio per il tablet a parete. Imposta il blocco automatico del tablet su un tempo più lungo. Sul telefono non parte mai da sola.',
    idle: 'Avvia dopo',
    never: 'Mai',
    nightStart: 'Attenua dalle',
    nightEnd: 'Attenua fino alle',
    noNight: 'I due orari sono uguali, quindi non si attenua mai.',
    show: 'Mostrala ora',
  },
  feed: {
    title: 'Meteo',
    caption: 'La schermata di riposo mostra una delle fonti meteo della casa.',
    none: 'La casa non ha una fonte meteo. Aggiungine una in Home Assistant per vederla nella schermata di riposo.',
  },
};
