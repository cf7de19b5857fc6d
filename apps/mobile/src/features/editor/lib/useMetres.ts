import { useFormat } from '@/hooks/useFormat';

export function useMetres(): (metres: number) => string {
  const { t, number } = useFormat();
  return (metres) => t('editor.metres', { value: number(metres, 2) });
}
