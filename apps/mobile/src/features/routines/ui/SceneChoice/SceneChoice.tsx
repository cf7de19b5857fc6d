import { useState } from 'react';
import { View } from 'react-native';

import type { Scene } from '@/domain/routines/scene.typings';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Searchable } from '@/ui/Searchable';
import { Sheet } from '@/ui/Sheet';

import { styles } from './SceneChoice.styles';

const PAGE = 40;

interface SceneChoiceProps {
  /** To choose from. */
  scenes: Scene[];
  /** The chosen one's id, or null for none. */
  value: string | null;
  /** Given the same. */
  onChange(value: string | null): void;
}

export function SceneChoice({ scenes, value, onChange }: SceneChoiceProps) {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('automations.editor.scene');
  const options = [
    { value: null, label: t('automations.editor.noScene') },
    ...scenes.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const renderChip = (option: (typeof options)[number]) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => {
        onChange(option.value);
        setIsOpen(false);
      }}
    />
  );

  return (
    <Card style={styles.card}>
      <Row
        testID="scene-choice"
        title={title}
        caption={options.find((option) => option.value === value)?.label ?? t('scenes.gone')}
        leading={<Icon name="play-circle-outline" tone="muted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Searchable label={t('scenes.search')} items={options} getWords={({ label }) => label}>
            {(found) => (
              <View role="radiogroup" aria-label={title} style={styles.chips}>
                <PagedList items={found} pageSize={PAGE} renderItem={renderChip} />
              </View>
            )}
          </Searchable>
        </Sheet>
      )}
    </Card>
  );
}
