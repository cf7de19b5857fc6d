import { View } from 'react-native';

import type { RibbonEvent } from '@/domain/schedule/ribbonEvents';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { getEventCaption, getEventTitle, type Wording } from '../../lib/describeEvent';
import { getSymbol } from '../../lib/layOutMarkers';
import { EventBadge } from '../EventBadge';
import { MomentSheetRun } from './-Run';
import { styles } from './MomentSheet.styles';

interface MomentSheetProps {
  /** Those of one marker, in order. */
  events: RibbonEvent[];
  /** To word them with. */
  wording: Wording;
  /** Every way of closing. */
  onClose(): void;
}

const PAGE = 25;

export function MomentSheet({ events, wording, onClose }: MomentSheetProps) {
  const { t } = wording.format;
  const only = events.length === 1 ? events[0] : undefined;
  const getWords = (event: RibbonEvent) => ({
    title: getEventTitle(event, wording),
    caption: getEventCaption(event, wording),
    leading: <EventBadge symbol={getSymbol(event)} status={event.status} />,
  });
  const header = only ? getWords(only) : { title: t('ribbon.moments', { count: events.length }) };

  return (
    <Sheet {...header} testID="ribbon-details" onClose={onClose}>
      <PagedList
        items={events}
        pageSize={PAGE}
        renderItem={(event) => {
          const automation =
            event.kind === 'automation' && wording.automations.get(event.automationId);
          return (
            <View key={event.id} style={styles.event}>
              {!only && <Row {...getWords(event)} />}
              {automation && (
                <MomentSheetRun
                  automation={automation}
                  run={event.upcoming}
                  skip={event.skip}
                  isAlone={!!only}
                />
              )}
            </View>
          );
        }}
      />
      {only?.kind === 'sun' && <Text tone="muted">{t('ribbon.holdHint')}</Text>}
    </Sheet>
  );
}
