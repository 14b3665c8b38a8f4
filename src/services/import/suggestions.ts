import { likenessOf, obviousCategory, saysReversal, tellingWords } from '../../domain/import/narration';
import { categoryName, movesNoCash } from '../../domain/ledger/categories';
import { usualVatStatus } from '../../domain/ledger/entryDefaults';
import { foldText } from '../../domain/ledger/searchText';
import type { Profile } from '../../domain/profile';
import type { Category } from '../../types/category';
import { type Label, NO_LABEL } from '../../types/import';
import type { Translate } from '../../types/message';
import { pastChoices } from '../database/importQueries';
import type { Repository } from '../database/repository';
import type { Match } from './matching';
import { addTo } from './pairing';
import type { BankLine } from './statement/types';

/** `file` and `past` are the user's own word and start out applied. `offer` is the app's guess, and waits for a tap. */
export interface Suggestion {
  label: Label;
  from: 'file' | 'past' | 'offer';
  /** Offered as a transfer because the payment was reversed. */
  isBounce?: boolean;
}

/** Lines with one key are categorised together. */
export interface Likeness {
  key: string;
  suggestion: Suggestion | null;
  /** The unpaid entry that they may be paying part of. */
  invoice?: Match;
}

const PAST_ENTRIES_CONSULTED = 20_000;
const LONGEST_NAME_IN_WORDS = 5;

export const typeOfLine = ({ cash }: Pick<BankLine, 'cash'>): Category['type'] =>
  cash > 0n ? 'income' : 'expense';

/** A payment that bounced, with the line that gave it back. Together they are neither a cost nor income. */
function bouncedLines(lines: readonly BankLine[]): Set<BankLine> {
  const bounced = new Set<BankLine>();
  const sums = new Set(lines.filter(({ description }) => saysReversal(description)).map(({ cash }) => -cash));
  const open = new Map<bigint, BankLine[]>();
  for (const line of sums.size > 0 ? lines : []) {
    const original = saysReversal(line.description) ? open.get(-line.cash)?.pop() : undefined;
    if (original) bounced.add(original).add(line);
    else if (sums.has(line.cash)) addTo(open, line.cash, line);
  }
  return bounced;
}

/** The user's latest choice for each narration, and for each counterparty. */
async function loadHabits(
  repo: Repository,
  usable: (id: string | null) => boolean,
): Promise<Record<'byWords' | 'byParty', Map<string, Label>>> {
  const parties = new Map((await repo.counterparties.all()).map(({ id, name }) => [id, name]));
  const habits = { byWords: new Map<string, Label>(), byParty: new Map<string, Label>() };
  for (const { description, counterpartyId, type, ...past } of await pastChoices(
    repo,
    PAST_ENTRIES_CONSULTED,
  )) {
    if (!usable(past.category)) continue;
    const counterparty = parties.get(counterpartyId ?? '') ?? null;
    const learn = (known: Map<string, Label>, text: string): void => {
      const words = likenessOf(text);
      if (words === '' || known.has(`${type}|${words}`)) return;
      known.set(`${type}|${words}`, {
        ...past,
        counterparty,
        vatWithheld: past.vatWithheld === 1,
        deductible: past.deductible === 1,
      });
    };
    learn(habits.byWords, description);
    learn(habits.byParty, counterparty ?? '');
  }
  return habits;
}

/** Sorts lines into sets of similar ones, each with what the user would most likely call it. */
export async function createSorter(
  repo: Repository,
  profile: Profile,
  lines: readonly BankLine[],
  t: Translate,
): Promise<(line: BankLine) => Likeness> {
  const offered = [...profile.categories.values()].filter(
    ({ archived, treatment }) => !archived && !movesNoCash(treatment),
  );
  const byName = new Map(
    offered.flatMap((category) =>
      [category.id, categoryName(category, t)].map(
        (name) => [`${category.type}|${foldText(name)}`, category.id] as const,
      ),
    ),
  );
  const ids = new Set<string | null>(offered.map(({ id }) => id));
  const { byWords, byParty } = await loadHabits(repo, (id) => ids.has(id));
  const bounced = bouncedLines(lines);

  function labelled(line: BankLine, category: string | null, from: Suggestion['from']): Suggestion | null {
    if (category === null || !ids.has(category)) return null;
    const vatStatus = usualVatStatus({ type: typeOfLine(line), category, date: line.day }, profile);
    return { label: { ...NO_LABEL, category, vatStatus }, from };
  }

  /** The longest run of the narration's words that is a counterparty's name. */
  function partyHabit(line: BankLine): Label | undefined {
    const words = byParty.size > 0 ? tellingWords(line.payee || line.description).slice(0, 20) : [];
    for (let length = Math.min(words.length, LONGEST_NAME_IN_WORDS); length > 0; length -= 1) {
      for (let start = 0; start + length <= words.length; start += 1) {
        const label = byParty.get(`${typeOfLine(line)}|${words.slice(start, start + length).join(' ')}`);
        if (label) return label;
      }
    }
    return undefined;
  }

  const known = new Map<string, Likeness>();
  function likeness(key: string, suggest: () => Suggestion | null): Likeness {
    const found = known.get(key) ?? { key, suggestion: suggest() };
    known.set(key, found);
    return found;
  }

  return (line) => {
    const type = typeOfLine(line);
    const named = line.category === '' ? undefined : byName.get(`${type}|${foldText(line.category)}`);
    if (named) return likeness(`${type}/file/${named}`, () => labelled(line, named, 'file'));
    const words = `${type}|${likenessOf(line.payee || line.description)}`;
    if (bounced.has(line)) {
      const offer = labelled(line, line.cash > 0n ? 'transfer-in' : 'transfer-out', 'offer');
      return likeness(`${words}/bounced`, () => offer && { ...offer, isBounce: true });
    }
    return likeness(words, () => {
      const habit = byWords.get(words) ?? partyHabit(line);
      if (habit) return { label: habit, from: 'past' };
      return labelled(line, obviousCategory(line.description, line.cash > 0n), 'offer');
    });
  };
}
