import { Banner } from '@/ui/Banner';

import { useEditingProblem } from '../../lib/useEditingProblem';

/** Says why something cannot be edited: the user's rights or browser, else the given reason. */
export function ReadOnlyNotice({ reason }: { reason?: string }) {
  const text = useEditingProblem() ?? reason;
  return text ? (
    <Banner testID="read-only" icon="information-outline" tint="warning" text={text} />
  ) : null;
}
