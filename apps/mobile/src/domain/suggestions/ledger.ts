import { DAY, HOUR } from '../time/durations';
import type { Answer, Suggestion } from './suggestion.schema';

const KEPT_MS = 30 * DAY;
const MOST_KEPT = 200;
/** After this, what the AI saw of the home no longer holds. */
const PROPOSAL_MS = 12 * HOUR;

function getQuietMs({ status, source, evidence }: Suggestion): number {
  // A remedy needs time to work, but the AI may be asked for the same thing again at once.
  if (status === 'applied') return source === 'ai' ? 0 : 3 * HOUR;
  return evidence.rule === 'nightLight' ? KEPT_MS : DAY;
}

/** Whether it is still waiting for an answer. */
export function isPending({ status, createdAt }: Suggestion, now: number): boolean {
  return status === 'new' && now < createdAt + PROPOSAL_MS;
}

/** Whether it stands in the way of another on its subject: pending, or answered not long ago. */
function holdsSubject(suggestion: Suggestion, now: number): boolean {
  const { answeredAt } = suggestion;
  if (answeredAt === undefined) return isPending(suggestion, now);
  return now < answeredAt + getQuietMs(suggestion);
}

function trim(ledger: Suggestion[], now: number): Suggestion[] {
  return ledger
    .filter(({ createdAt, answeredAt = createdAt }) => now < answeredAt + KEPT_MS)
    .slice(-MOST_KEPT);
}

/** The ledger holds the AI's proposals and every answer. Rules are worked out afresh. */
export function listPending(ledger: Suggestion[], found: Suggestion[], now: number): Suggestion[] {
  const held = new Set(ledger.filter((each) => holdsSubject(each, now)).map((it) => it.subject));
  return [
    ...ledger.filter((each) => isPending(each, now)),
    ...found.filter(({ subject }) => !held.has(subject)),
  ];
}

/** A proposal that is pending or was just dismissed is not made twice: its id is given instead. */
export function addProposals(ledger: Suggestion[], proposals: Suggestion[], now: number) {
  const next = [...ledger];
  const ids = proposals.map((proposal) => {
    const held = next.find((each) => each.subject === proposal.subject && holdsSubject(each, now));
    if (!held) next.push(proposal);
    return (held ?? proposal).id;
  });
  return { ledger: trim(next, now), ids: [...new Set(ids)] };
}

export function recordAnswer(ledger: Suggestion[], about: Suggestion, status: Answer, now: number) {
  const others = ledger.filter(({ id }) => id !== about.id);
  return trim([...others, { ...about, status, answeredAt: now }], now);
}

/** A rule's suggestion returns if its rule still holds. */
export function takeBackAnswer(ledger: Suggestion[], about: Suggestion): Suggestion[] {
  const others = ledger.filter(({ id }) => id !== about.id);
  return about.source === 'ai'
    ? [...others, { ...about, status: 'new', answeredAt: undefined }]
    : others;
}
