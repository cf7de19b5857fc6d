import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { openControls } from '@/store/promptStore';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const MOST_LISTED = 5;

interface HabitListProps {
  /** Ranked. */
  rows: { accessoryId: string; tally: string }[];
  /** In place of no rows. */
  empty: string;
  /** For end-to-end tests. */
  testID: string;
}

export function HabitList({ rows, empty, testID }: HabitListProps) {
  const { byId } = useDirectory();
  const { byAccessoryId } = useHomeRooms();
  if (rows.length === 0) return <Text tone="muted">{empty}</Text>;
  return (
    <Card testID={testID}>
      {rows.slice(0, MOST_LISTED).map(({ accessoryId, tally }) => (
        <Row
          key={accessoryId}
          title={byId.get(accessoryId)?.name ?? ''}
          caption={[byAccessoryId.get(accessoryId)?.name, tally].filter(Boolean).join(' · ')}
          onPress={() => openControls(accessoryId)}
        />
      ))}
    </Card>
  );
}
