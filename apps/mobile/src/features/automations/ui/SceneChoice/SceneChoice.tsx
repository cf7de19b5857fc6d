import { useState } from 'react';

import type { Scene } from '@/domain/routines/scene.typings';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';

import { styles } from './SceneChoice.styles';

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
          <Segmented
            label={title}
            options={options}
            value={value}
            onChange={(id) => {
              onChange(id);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
