import { View } from 'react-native';

import { Headline } from '../Headline';
import { styles } from './Section.styles';
import type { SectionProps } from './Section.typings';

export function Section({ title, caption, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Headline title={title} caption={caption}>
        {action}
      </Headline>
      {children}
    </View>
  );
}
