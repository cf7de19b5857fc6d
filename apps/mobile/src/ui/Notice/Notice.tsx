import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from './Notice.styles';

/** A whole screen that holds one centred message. */
export function Notice({ children, testID }: { children: ReactNode; testID?: string }) {
  const backgroundColor = usePalette().page;
  return (
    <ScrollView testID={testID} style={{ backgroundColor }} contentContainerStyle={styles.centre}>
      {children}
    </ScrollView>
  );
}
