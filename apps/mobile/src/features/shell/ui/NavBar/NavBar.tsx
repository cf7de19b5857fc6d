import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAIL_WIDTH, SPACE, useLayout, usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { DESTINATIONS } from './NavBar.const';
import { styles } from './NavBar.styles';

/** Bottom tabs on a phone, a rail on a tablet. `routeName` is the screen in front. */
export function NavBar({ routeName }: { routeName: string | undefined }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hasRail } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const shape = hasRail
    ? [styles.rail, { width: RAIL_WIDTH + left, paddingLeft: left, paddingTop: top + SPACE.sm }]
    : [styles.bar, { paddingBottom: bottom }];

  return (
    <View
      role="tablist"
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
            <View style={[styles.pill, isCurrent && { backgroundColor: palette.accentTint }]}>
              <Icon name={icon} size={22} tone={tone} />
            </View>
            <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`shell.nav.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
