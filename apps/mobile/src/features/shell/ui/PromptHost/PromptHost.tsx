import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissStorageProblem, dismissToast, usePromptStore } from '@/store/promptStore';
import { SPACE, useLayout } from '@/theme';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Toast } from '@/ui/Toast';

import { PromptHostQuestion } from './-Question';
import { styles } from './PromptHost.styles';

/** Clears the bottom tabs, so that a toast never blocks the way to another screen. */
const ABOVE_TABS = 68;

/** Shows the questions and toasts that any part of the app posts. */
export function PromptHost() {
  const { t } = useTranslation();
  const toasts = usePromptStore((state) => state.toasts);
  const question = usePromptStore((state) => state.questions[0]);
  const problem = usePromptStore((state) => state.storageProblems[0]);
  const bottom = useSafeAreaInsets().bottom + (useLayout().hasRail ? SPACE.lg : ABOVE_TABS);

  return (
    <>
      <View style={[styles.toasts, { bottom }]}>
        {toasts.map((toast) => (
          <Toast
            {...toast}
            key={toast.onUndo ? 'undo' : 'notice'}
            onDismiss={() => dismissToast(toast)}
            onUndo={
              toast.onUndo &&
              (() => {
                dismissToast(toast);
                toast.onUndo?.();
              })
            }
          />
        ))}
      </View>
      {question && <PromptHostQuestion key={question.title} {...question} />}
      {!question && problem && (
        <Dialog
          title={t('shell.storage.title')}
          message={t(`shell.storage.${problem}`)}
          onDismiss={dismissStorageProblem}
        >
          <Button variant="filled" label={t('common.ok')} onPress={dismissStorageProblem} />
        </Dialog>
      )}
    </>
  );
}
