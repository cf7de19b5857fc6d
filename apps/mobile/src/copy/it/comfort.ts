import type { comfort as english } from '../en/comfort';

export const comfort: typeof english = {
  metric: {
    temp: 'Temperatura',
    humidity: 'Umidità',
    aqi: 'Qualità dell’aria',
    co2: 'CO₂',
    pm25: 'PM2,5',
  },
  aspect: { temp: 'Temperatura', humidity: 'Umidità', air: 'Aria' },
  level: {
    cold: 'Freddo',
    comfortable: 'Confortevole',
    warm: 'Caldo',
    dry: 'Secco',
    humid: 'Umido',
    good: 'Buona',
    moderate: 'Mediocre',
    poor: 'Scarsa',
  },
};
