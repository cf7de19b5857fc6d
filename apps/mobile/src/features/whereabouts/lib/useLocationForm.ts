import { useState } from 'react';

import type { Coordinates } from '@/domain/home/home.typings';
import { parseDecimal } from '@/domain/text/parseDecimal';
import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { useServices } from '@/hooks/useServices';
import { useHomeInfoStore } from '@/store/homeStore';
import { showToast } from '@/store/promptStore';

type Axis = keyof Coordinates;

const LIMITS: Record<Axis, number> = { latitude: 90, longitude: 180 };
const DECIMALS = 4;

export function useLocationForm() {
  const { t, number } = useFormat();
  const { location } = useHome();
  const device = useServices().location;
  const [typed, setTyped] = useState<Partial<Record<Axis, string>>>({});
  const [isChecked, setIsChecked] = useState(false);
  const [search, setSearch] = useState<'running' | 'denied' | 'unavailable' | null>(null);

  const getText = (axis: Axis) => typed[axis] ?? (location ? number(location[axis], DECIMALS) : '');

  function read(axis: Axis): number | null {
    const degrees = parseDecimal(getText(axis).replace('°', ''));
    return degrees !== null && Math.abs(degrees) <= LIMITS[axis] ? degrees : null;
  }

  async function store(ownLocation: Coordinates | null) {
    setTyped({});
    setIsChecked(false);
    setSearch(null);
    if (await useHomeInfoStore.save({ ownLocation }))
      showToast({ text: t('ribbon.location.saved') });
  }

  return {
    search,
    isEdited: Object.keys(typed).length > 0,
    getField: (axis: Axis) => ({
      label: t(`ribbon.location.${axis}`),
      value: getText(axis),
      error:
        isChecked && read(axis) === null
          ? t('ribbon.location.outOfRange', { limit: LIMITS[axis] })
          : null,
      onChangeText: (text: string) => setTyped((others) => ({ ...others, [axis]: text })),
    }),
    save() {
      const [latitude, longitude] = [read('latitude'), read('longitude')];
      if (latitude === null || longitude === null) setIsChecked(true);
      else void store({ latitude, longitude });
    },
    async locate() {
      setSearch('running');
      const found = await device.locate();
      if (typeof found === 'string') setSearch(found);
      else await store(found);
    },
    reset: () => void store(null),
  };
}
