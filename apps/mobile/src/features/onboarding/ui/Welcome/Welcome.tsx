import { selectHome } from '@/store/connectionStore';
import { Button } from '@/ui/Button';

export function Welcome() {
  return <Button testID="start-demo" label="Demo" onPress={() => void selectHome('demo')} />;
}
