import type { chart as english } from '../en/chart';

export const chart: typeof english = {
  range: 'Periodo',
  ranges: { '24h': '24 ore', '7d': '7 giorni', '30d': '30 giorni' },
  trend: { rising: 'In aumento', falling: 'In calo', steady: 'Stabile' },
  low: 'Min {{value}}, {{time}}',
  high: 'Max {{value}}, {{time}}',
  empty: 'Ancora nessuno storico. Mentre l’app è aperta, salva una lettura ogni 15 minuti.',
  failed: 'Non è stato possibile leggere lo storico dall’hub. Un nuovo tentativo partirà a breve.',
  ownSamples: 'Da letture prese mentre l’app era aperta.',
};
