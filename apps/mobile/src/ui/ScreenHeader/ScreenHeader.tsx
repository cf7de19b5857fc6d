import { useTranslation } from 'react-i18next';

import { Headline } from '../Headline';
import { IconButton } from '../IconButton';
import { styles } from './ScreenHeader.styles';
import type { ScreenHeaderProps } from './ScreenHeader.typings';

export function ScreenHeader({ action, onBack, ...words }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const back = onBack && (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} style={styles.back} />
  );
  return (
    <Headline {...words} level={1} variant={onBack ? 'reading' : 'title'} leading={back}>
      {action}
    </Headline>
  );
}
