import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { TYPE } from '@/theme';
import { Text } from '@/ui/Text';

import { useHomeSentence } from '../../lib/useHomeSentence';

function Sentence() {
  return (
    <Text
      testID="home-sentence"
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
    >
      {useHomeSentence()}
    </Text>
  );
}

/** The home's name, over how it is doing unless another caption is given. */
export function MapTitle({ caption = <Sentence /> }: { caption?: ReactNode }) {
  const { t } = useFormat();
  const { name } = useHome();
  return (
    <View>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name || t('map.home')}
      </Text>
      <View style={{ minHeight: TYPE.caption.lineHeight, justifyContent: 'flex-end' }}>
        {caption}
      </View>
    </View>
  );
}
