import { useContext, useEffect, useId, useState, type ReactNode } from 'react';

import { OutletsContext } from './outletsContext';

/**
 * Shows toasts and questions over everything. A native modal hides its siblings and cannot present
 * one, so while a sheet is open they move into it.
 */
export function OverlayProvider({
  overlay,
  children,
}: {
  overlay: ReactNode;
  children: ReactNode;
}) {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <OutletsContext value={{ overlay, ids, setIds }}>
      {children}
      {ids.length === 0 && overlay}
    </OutletsContext>
  );
}

export function OverlayOutlet() {
  const { overlay, ids, setIds } = useContext(OutletsContext);
  const id = useId();
  useEffect(() => {
    setIds((others) => [...others, id]);
    return () => setIds((all) => all.filter((other) => other !== id));
  }, [id, setIds]);
  return ids.at(-1) === id ? overlay : null;
}
