import { useMemo } from 'react';

import type { Accessory, AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { SeriesKey } from '@/domain/history/history.typings';
import { listPending } from '@/domain/suggestions/ledger';
import { suggestForNights, suggestForRoom } from '@/domain/suggestions/rules';
import type { Suggestion } from '@/domain/suggestions/suggestion.schema';
import { useAutomationListing } from '@/hooks/routines/useSchedule';
import { useAccessories } from '@/hooks/useAccessory';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useSeries } from '@/hooks/useSeries';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { useSuggestionStore } from '@/store/suggestionStore';

import { useHabits } from './useHabits';

const isRemedy = ({ kind }: AccessoryInfo) => ['fan', 'vent', 'thermostat'].includes(kind);
const indexById = (accessories: Accessory[]) =>
  Object.fromEntries(accessories.map((accessory) => [accessory.id, accessory]));

function useRoomSuggestions(isWanted: boolean) {
  const { rooms } = useHomeRooms();
  const settings = useHomeSettingsStore((state) => state.rooms);
  const indoors = useMemo(
    () => (isWanted ? rooms.filter(({ drawn }) => drawn?.kind !== 'outdoor') : []),
    [isWanted, rooms],
  );
  const climates = useRoomClimates(indoors);
  const remedyIds = useMemo(
    () => indoors.flatMap(({ accessories }) => accessories.filter(isRemedy).map(({ id }) => id)),
    [indoors],
  );
  const remedies = useAccessories(remedyIds, indexById);

  // Only a room that is humid now needs its history read.
  const humidKeys = useMemo(
    () =>
      Object.values(climates).flatMap(({ humidity }): SeriesKey | [] =>
        humidity?.level === 'humid'
          ? { accessoryId: humidity.accessoryId, metric: 'humidity' }
          : [],
      ),
    [climates],
  );
  const { series, span, isLoading } = useSeries(humidKeys, '24h');

  const found = useMemo(() => {
    const histories = new Map(series.map(({ accessoryId, points }) => [accessoryId, points]));
    return indoors.flatMap(({ key, accessoryIds }) => {
      const climate = climates[key] ?? {};
      const humidity = histories.get(climate.humidity?.accessoryId ?? '') ?? [];
      const accessories = accessoryIds.flatMap((id) => remedies[id] ?? []);
      const facts = { key, climate, band: settings[key]?.band, humidity, accessories };
      return suggestForRoom(facts, span.to);
    });
  }, [indoors, climates, remedies, settings, series, span]);
  return { found, now: span.to, isLoading };
}

/** The AI's proposals, then what the rules find. The rules read history, and rest unless wanted. */
export function usePendingSuggestions(isWanted = true): {
  pending: Suggestion[];
  isLoading: boolean;
} {
  const ledger = useSuggestionStore((state) => state.ledger);
  const { byId, status } = useDirectory();
  const { byAccessoryId } = useHomeRooms();
  const { found, now, isLoading } = useRoomSuggestions(isWanted);
  const habits = useHabits(isWanted);
  const nightLights = habits.data?.nightLights;
  const automations = useAutomationListing().data?.automations;

  const pending = useMemo(() => {
    const getRoomKey = (id: string) => byAccessoryId.get(id)?.key ?? null;
    const routines =
      nightLights && automations ? suggestForNights(nightLights, automations, getRoomKey, now) : [];
    return listPending(ledger, [...found, ...routines], now).filter(
      ({ action }) => !action || byId.has(action.accessoryId),
    );
  }, [ledger, found, nightLights, automations, byAccessoryId, byId, now]);
  return { pending, isLoading: status === 'loading' || isLoading || habits.isLoading };
}
