const INVARIANTS = {
  ageGroups: 'No teen is introduced to an adult',
  teenPhotos: 'No photo goes to or from a teen',
  blocks: 'Nothing is accepted after a block',
  delivery: 'Every acknowledged message is stored once',
  order: "A sender's messages are stored in order",
  refusals: 'No refused message is stored',
  histories: 'A device shows stored messages, once and in order',
  triggers: 'A repeated or late trigger changes nothing',
  matches: 'No request is matched twice',
  pairs: 'No pair has two open conversations',
  stranded: 'No compatible searchers are left waiting',
  busy: 'Nobody is stuck busy',
  streaks: "Streaks equal the model's",
  privacy: 'No real name or birthdate reaches another member',
  errors: 'No request, trigger or sweep throws an unexpected error',
};

const MAX_PRINTED_BREACHES = 5;

type Invariant = keyof typeof INVARIANTS;

/** What happened in a run, and the outcome of each invariant check. */
export class Results {
  private readonly eventCounts = new Map<string, number>();
  /** The breach of each checked case, or null if the invariant held. */
  private readonly outcomes = new Map<string, Map<string, string | null>>(
    Object.keys(INVARIANTS).map(invariant => [invariant, new Map()]),
  );

  countEvent(name: string) {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  /** A case that is checked again counts once, and keeps its first breach. */
  recordCheck(invariant: Invariant, caseId: string, isSatisfied: boolean, breach: string) {
    const outcomes = this.outcomes.get(invariant)!;
    outcomes.set(caseId, outcomes.get(caseId) ?? (isSatisfied ? null : `${caseId}: ${breach}`));
  }

  hasBreaches() {
    return Object.keys(INVARIANTS).some(invariant => this.listBreaches(invariant).length > 0);
  }

  formatReport() {
    const eventLines = [...this.eventCounts]
      .sort(([first], [second]) => first.localeCompare(second))
      .map(([name, count]) => formatCount(count, name));
    const invariantLines = Object.entries(INVARIANTS).flatMap(([invariant, title]) => {
      const caseCount = this.outcomes.get(invariant)!.size;
      const breaches = this.listBreaches(invariant);
      return [
        formatCount(caseCount, `${title}: ${formatVerdict(caseCount, breaches.length)}`),
        ...breaches.slice(0, MAX_PRINTED_BREACHES).map(breach => `           ${breach}`),
      ];
    });
    return ['  count  event', ...eventLines, '', '  cases  invariant', ...invariantLines].join(
      '\n',
    );
  }

  private listBreaches(invariant: string) {
    return [...this.outcomes.get(invariant)!.values()].filter(breach => breach !== null);
  }
}

function formatCount(count: number, label: string) {
  return `${String(count).padStart(7)}  ${label}`;
}

function formatVerdict(caseCount: number, breachCount: number) {
  if (breachCount > 0) {
    return `BREACHED in ${breachCount}`;
  }
  return caseCount === 0 ? 'VACUOUS' : 'held';
}
