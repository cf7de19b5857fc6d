import type { Evidence } from '@/domain/suggestions/suggestion.schema';

const ICONS = {
  humidity: 'water-percent',
  air: 'air-filter',
  temperature: 'thermometer',
  nightLight: 'weather-night',
  ai: 'creation',
} as const;

export function getSuggestionIcon({ rule }: Evidence) {
  return ICONS[rule];
}
