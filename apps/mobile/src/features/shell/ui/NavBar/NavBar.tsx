import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAIL_WIDTH, SPACE, TYPE, useLayout, usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { DESTINATIONS } from './NavBar.const';
import { styles } from './NavBar.styles';

/** Five labels any taller than this no longer fit side by side on a phone. */
const MOST_LABEL_HEIGHT = TYPE.small.lineHeight * 1.25;

/** Bottom tabs on a phone, a rail on a tablet. `routeName` is the screen in front. */
export function NavBar({ routeName }: { routeName: string | undefined }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hasRail } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const [isTextLarge, setIsTextLarge] = useState(false);
  const measureLabel = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) setIsTextLarge(layout.height > MOST_LABEL_HEIGHT);
  };
  const shape = hasRail
    ? [styles.rail, { minWidth: RAIL_WIDTH + left, paddingLeft: left, paddingTop: top + SPACE.sm }]
    : [styles.bar, { paddingBottom: bottom }];

  return (
    <View
      role="tablist"
      testID="nav"
      style={[shape, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      {DESTINATIONS.map(({ name, href, icon, routeNames }) => {
        const isCurrent = routeNames.some((own) => own === routeName);
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            testID={`nav-${name}`}
            label={t(`shell.nav.${name}`)}
            onPress={() => isCurrent || router.navigate(href)}
            style={[styles.item, hasRail ? styles.railItem : styles.barItem]}
          >
            <View
              style={[
                styles.pill,
                isTextLarge && styles.slimPill,
                isCurrent && { backgroundColor: palette.accentTint },
              ]}
            >
              <Icon name={icon} size={22} tone={tone} />
            </View>
            {(isCurrent || hasRail || !isTextLarge) && (
              <Text
                variant="small"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={2}
                onLayout={measureLabel}
              >
                {t(`shell.nav.${name}`)}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}
