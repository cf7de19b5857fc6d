import { Text, type TextProps } from '@/ui/Text';

import { MAX_FONT_SCALE } from '../DayRibbon.const';
import { styles } from '../DayRibbon.styles';
import { useView } from '../useView';

interface DayRibbonLabelProps extends TextProps {
  /** Points from the start of the ribbon. */
  left: number;
  /** Longer words are cut short. */
  width: number;
}

/** Shows only while it fits the window whole: "10:00" cut by an edge would read "0:00". */
export function DayRibbonLabel({ left, width, style, ...rest }: DayRibbonLabelProps) {
  const fits = useView((view) => left >= view.offset && left + width <= view.offset + view.width);
  if (!fits) return null;
  return (
    <Text
      aria-hidden
      variant="axis"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[styles.label, style, { left, width }]}
    />
  );
}
