import { ScrollView } from 'react-native';

import { getPlan } from '@/domain/editor/editorState';
import { findItem } from '@/domain/editor/partEdits';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '@/ui/Banner';

import { useEditor, useEditorState } from '../../lib/useEditor';
import { styles } from '../editor.styles';
import { FurniturePanel } from '../FurniturePanel';
import { OpeningPanel } from '../OpeningPanel';
import { PanelHeading } from '../PanelHeading';
import { RoomPanel } from '../RoomPanel';
import { StartPrompt } from '../StartPrompt';
import { Toolbar } from '../Toolbar';
import { ToolPanel } from '../ToolPanel';

function Contents() {
  const { t } = useFormat();
  const state = useEditorState();
  const plan = getPlan(state);
  const { selection, sketch, tool } = state;

  switch (selection?.part) {
    case 'rooms':
      return <RoomPanel room={findItem(plan, 'rooms', selection.id)!} />;
    case 'openings':
      return <OpeningPanel opening={findItem(plan, 'openings', selection.id)!} />;
    case 'furniture':
      return <FurniturePanel item={findItem(plan, 'furniture', selection.id)!} />;
    case 'walls':
      return <PanelHeading title={t('editor.tool.wall')} caption={t('editor.hint.wallEnds')} />;
    default: {
      const isBlank = plan.rooms.length === 0 && sketch.length === 0 && tool !== 'furniture';
      return isBlank ? <StartPrompt /> : <ToolPanel />;
    }
  }
}

/** The tools, and the controls of the selected thing or else of the tool in use. */
export function EditorPanel() {
  const { t } = useFormat();
  const { restoredDraft, isDraftBehind } = useEditor();
  const { history, selection, tool } = useEditorState();
  return (
    <>
      <Toolbar />
      <ScrollView
        key={selection?.id ?? tool}
        style={styles.fill}
        contentContainerStyle={styles.panel}
      >
        {history.present === restoredDraft && !selection && (
          <Banner
            testID="editor-restored"
            icon="history"
            tint="accent"
            text={t('editor.restored')}
            detail={isDraftBehind ? t('editor.draftBehind') : undefined}
          />
        )}
        <Contents />
      </ScrollView>
    </>
  );
}
