import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { METRICS, readMetric } from '@/domain/comfort/comfortBands';
import { rankSensors } from '@/domain/comfort/roomClimate';
import { addSamples, listSeriesKeys, SAMPLE_MS } from '@/domain/history/samples';
import { watchMinute } from '@/hooks/minuteClock';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useLink, useSession } from '@/hooks/useSession';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { useSampleStore } from '@/store/sampleStore';

/** Records each reading once in every quarter of an hour that the app spends in the foreground. */
export function SamplerLifecycle() {
  const { live } = useSession();
  const { accessories } = useDirectory();
  const { rooms } = useHomeRooms();
  const isLive = useLink() === 'live';

  // A day holds only so many series, so those that speak for a room come first.
  const listSpeakers = useEffectEvent(() => {
    const settings = useHomeSettingsStore.getState().rooms;
    return rooms.flatMap((room) =>
      METRICS.flatMap((metric) =>
        rankSensors(room, metric, settings[room.key])
          .slice(0, 1)
          .map((accessoryId) => ({ accessoryId, metric })),
      ),
    );
  });

  useEffect(() => {
    if (!isLive) return;
    let sampledSlot = -1;

    function sample() {
      const at = Date.now();
      const slot = Math.floor(at / SAMPLE_MS);
      if (slot === sampledSlot || AppState.currentState === 'background') return;
      sampledSlot = slot;
      const samples = [...listSpeakers(), ...listSeriesKeys(accessories)].flatMap((key) => {
        const value = readMetric(live.get(key.accessoryId)?.state ?? {}, key.metric);
        return value === undefined ? [] : { ...key, value };
      });
      if (samples.length > 0)
        void useSampleStore.save(at, (day = {}) => addSamples(day, samples, at));
    }

    sample();
    return watchMinute(sample);
  }, [isLive, live, accessories]);

  return null;
}
