import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { useAutoLayout } from '../../lib/useAutoLayout';

export function EditorScreen() {
  const { t } = useFormat();
  const { isBusy, start } = useAutoLayout(() => {});
  return (
    <Screen title={t('editor.title')} onBack={() => goBack()}>
      <Button
        testID="plan-auto"
        variant="filled"
        label={t('editor.start.auto')}
        isBusy={isBusy}
        onPress={start}
      />
    </Screen>
  );
}
