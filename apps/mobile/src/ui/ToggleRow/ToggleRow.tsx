import type { ComponentProps } from 'react';

import { Row } from '../Row';
import { Toggle } from '../Toggle';

interface ToggleRowProps extends ComponentProps<typeof Toggle> {
  /** Under the label. */
  caption?: string;
}

/** A switch with its label in sight. */
export function ToggleRow({ caption, ...toggle }: ToggleRowProps) {
  return <Row title={toggle.label} caption={caption} trailing={<Toggle {...toggle} />} />;
}
