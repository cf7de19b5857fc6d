import { ScrollView } from 'react-native';

import type { SheetProps } from '../Sheet';
import { SheetTitleBar } from '../SheetTitleBar';
import { SidePanel } from '../SidePanel';
import { styles } from './SideSheet.styles';

/** A sheet's content over the side panel, leaving the rest of a tablet's screen touchable. */
export function SideSheet({ children, testID, ...header }: SheetProps) {
  return (
    <SidePanel role="dialog" aria-label={header.title} testID={testID} style={styles.sheet}>
      <SheetTitleBar {...header} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    </SidePanel>
  );
}
