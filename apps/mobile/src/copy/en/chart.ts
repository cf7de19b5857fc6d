export const chart = {
  range: 'Period',
  ranges: { '24h': '24 hours', '7d': '7 days', '30d': '30 days' },
  trend: { rising: 'Rising', falling: 'Falling', steady: 'Steady' },
  low: 'Low {{value}}, {{time}}',
  high: 'High {{value}}, {{time}}',
  empty: 'No history yet. A reading is kept every 15 minutes while the app is open.',
  failed: 'The history could not be read from your hub. It will be tried again shortly.',
  ownSamples: 'From readings taken while this app was open.',
};
