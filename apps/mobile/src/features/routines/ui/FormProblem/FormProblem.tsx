import { Text } from '@/ui/Text';

/** What is missing, beside a part of a form that is not a text field. */
export function FormProblem({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="danger" role="alert">
      {text}
    </Text>
  );
}
