import type { ReactNode } from 'react';

import { removeSelected, select } from '@/domain/editor/editorState';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '@/ui/Headline';
import { IconButton } from '@/ui/IconButton';

import { useEditor } from '../../lib/useEditor';

interface PanelHeadingProps {
  /** What is selected. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** A button before the one that deletes it. */
  children?: ReactNode;
}

export function PanelHeading({ title, caption, children }: PanelHeadingProps) {
  const { t } = useFormat();
  const { act } = useEditor();
  const remove = () =>
    act((now) =>
      removeSelected(select(now, now.selection && { ...now.selection, corner: undefined })),
    );
  return (
    <Headline title={title} caption={caption}>
      {children}
      <IconButton
        testID="editor-delete"
        icon="trash-can-outline"
        tone="danger"
        variant="outlined"
        label={t('common.delete')}
        onPress={remove}
      />
    </Headline>
  );
}
