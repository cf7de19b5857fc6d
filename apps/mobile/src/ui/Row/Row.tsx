import { View } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './Row.styles';
import type { RowProps } from './Row.typings';

/** A line of a list. Its trailing control is a target of its own. */
export function Row({
  title,
  caption,
  captionTone = 'muted',
  leading,
  trailing,
  onPress,
  testID,
}: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="name">{title}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone={captionTone}>
            {caption}
          </Text>
        )}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" size={20} tone="muted" />}
    </>
  );
  const label = caption ? `${title}, ${caption}` : title;
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable label={label} onPress={onPress} testID={testID} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View testID={testID} style={styles.main}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
