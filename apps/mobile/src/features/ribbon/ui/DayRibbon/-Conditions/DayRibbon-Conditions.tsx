import { useState } from 'react';
import { View } from 'react-native';

import type { Automation } from '@/domain/routines/automation.typings';
import { describeTriggers } from '@/hooks/format/describeRule';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { MAX_FONT_SCALE } from '../DayRibbon.const';
import { styles } from '../DayRibbon.styles';

/** The automations that have no time, and so no place on the track. */
export function DayRibbonConditions({ automations }: { automations: Automation[] }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useDirectory();
  const [isOpen, setIsOpen] = useState(false);
  const count = automations.length;
  // The space is kept, so that the track does not jump when the way back to now appears there.
  if (count === 0) return <View style={styles.side} />;

  return (
    <>
      <Tappable
        testID="ribbon-conditions"
        label={t('ribbon.onCondition.label', { count })}
        onPress={() => setIsOpen(true)}
        style={styles.side}
      >
        <View style={styles.sideLine}>
          <Icon name="lightning-bolt-outline" size={16} tone="muted" />
          <Text variant="tag" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {count}
          </Text>
        </View>
        <Text variant="axis" tone="muted" allowFontScaling={false} style={styles.sideWords}>
          {t('ribbon.onCondition.title').toLowerCase()}
        </Text>
      </Tappable>
      {isOpen && (
        <Sheet
          testID="ribbon-details"
          title={t('ribbon.onCondition.title')}
          caption={t('ribbon.onCondition.caption')}
          onClose={() => setIsOpen(false)}
        >
          {automations.map(({ id, name, triggers }) => (
            <Row key={id} title={name} caption={describeTriggers(triggers, byId, format)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
