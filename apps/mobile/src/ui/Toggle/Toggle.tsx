import { Tappable } from '../Tappable';
import { ToggleTrack } from './-Track';
import { styles } from './Toggle.styles';
import type { ToggleProps } from './Toggle.typings';

/** A switch on a full-size target. */
export function Toggle({ value, onChange, ...rest }: ToggleProps) {
  return (
    <Tappable
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ToggleTrack isOn={value} />
    </Tappable>
  );
}
