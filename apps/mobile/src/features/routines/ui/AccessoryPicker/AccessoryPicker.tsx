import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { foldText } from '@/domain/text/foldText';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { getAccessoryIcon } from '@/ui/AccessoryBadge';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface AccessoryPickerProps {
  /** Its heading. */
  title: string;
  /** Which accessories are offered. */
  accepts(accessory: AccessoryInfo): boolean;
  /** The sheet closes after it. */
  onPick(accessory: AccessoryInfo): void;
  /** Every way of closing. */
  onClose(): void;
}

const MOST_SHOWN = 60;

export function AccessoryPicker({ title, accepts, onPick, onClose }: AccessoryPickerProps) {
  const { t } = useFormat();
  const { accessories } = useDirectory();
  const { byAccessoryId } = useHomeRooms();
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      accessories.map((accessory) => {
        const room = byAccessoryId.get(accessory.id)?.name;
        return { accessory, room, words: foldText(`${accessory.name} ${room ?? ''}`) };
      }),
    [accessories, byAccessoryId],
  );
  const terms = foldText(query).split(' ');
  const found = entries.filter(
    ({ accessory, words }) => accepts(accessory) && terms.every((term) => words.includes(term)),
  );
  const hiddenCount = found.length - MOST_SHOWN;

  return (
    <Sheet testID="accessory-picker" title={title} onClose={onClose}>
      <Field
        isLabelHidden
        label={t('scenes.editor.search')}
        placeholder={t('scenes.editor.search')}
        value={query}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      <View>
        {found.slice(0, MOST_SHOWN).map(({ accessory, room }) => (
          <Row
            key={accessory.id}
            testID={`pick-${accessory.id}`}
            title={accessory.name}
            caption={room}
            leading={<Icon name={getAccessoryIcon(accessory)} tone="muted" />}
            onPress={() => {
              onPick(accessory);
              onClose();
            }}
          />
        ))}
      </View>
      {found.length === 0 && <Text tone="muted">{t('scenes.editor.noMatch')}</Text>}
      {hiddenCount > 0 && (
        <Text tone="muted">{t('scenes.editor.narrow', { count: hiddenCount })}</Text>
      )}
    </Sheet>
  );
}
