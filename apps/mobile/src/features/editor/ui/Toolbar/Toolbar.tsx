import { View } from 'react-native';

import { TOOLS, type Tool } from '@/domain/editor/editor.typings';
import { chooseTool } from '@/domain/editor/editorState';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Icon, type IconName } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { useEditor, useEditorState } from '../../lib/useEditor';
import { styles } from '../editor.styles';

const ICONS: Record<Tool, IconName> = {
  select: 'cursor-default-outline',
  rectangle: 'vector-rectangle',
  polygon: 'vector-polygon',
  wall: 'wall',
  door: 'door',
  window: 'window-closed-variant',
  furniture: 'sofa-outline',
};

export function Toolbar() {
  const { t } = useFormat();
  const palette = usePalette();
  const { act } = useEditor();
  const inUse = useEditorState().tool;
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.tools')}
      style={[styles.toolbar, { borderColor: palette.border }]}
    >
      {TOOLS.map((tool) => {
        const tone = tool === inUse ? 'accent' : 'muted';
        return (
          <Tappable
            key={tool}
            testID={`tool-${tool}`}
            role="radio"
            aria-checked={tool === inUse}
            label={t(`editor.tool.${tool}`)}
            onPress={() => tool !== inUse && act((now) => chooseTool(now, tool))}
            style={[styles.tool, tool === inUse && { backgroundColor: palette.accentTint }]}
          >
            <Icon name={ICONS[tool]} size={22} tone={tone} />
            <Text variant="axis" tone={tone} numberOfLines={1}>
              {t(`editor.tool.${tool}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
