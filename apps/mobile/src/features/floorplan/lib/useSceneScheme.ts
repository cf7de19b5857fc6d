import { GLOW_DAYLIGHT } from '@/domain/sun';
import { useDaylight } from '@/hooks/useDaylight';
import { useScheme, type Scheme } from '@/theme';

/** After dusk the map is dark in either theme, so that lamps have something to light. */
export function useSceneScheme(): { scheme: Scheme; isEvening: boolean } {
  const scheme = useScheme();
  const isEvening = useDaylight() < GLOW_DAYLIGHT;
  return { scheme: isEvening ? 'dark' : scheme, isEvening };
}
