// Keeps the work linear in the length of the text.
const MAX_SHARED_FRAGMENT_COUNT = 12;

const GENERAL_RULE_PATTERN =
  /\b(?:all (?:of )?(?:our )?|^(?=\w+ (?:are|start|begin)))(?<subject>meeting|practice|rehearsal|game|event|activitie)s\b|unless (?:otherwise|noted)/i;
const ANY_EVENT_PATTERN = /^(?:event|activitie)$/i;

const hasNoSchedule = ({ dateRanges, repeat }) => dateRanges.length === 0 && !repeat;

/** Gives each of several dates below one title that title, and the details below the last date. */
export function shareBlockFields(entries) {
  const blocks = [];
  for (const entry of entries) {
    const block = blocks.at(-1);
    const continuesBlock =
      !entry.titleFragment &&
      !entry.anchor.isProse &&
      block?.[0].anchor.paragraphIndex === entry.anchor.paragraphIndex;
    if (continuesBlock) block.push(entry);
    else blocks.push([entry]);
  }

  return blocks.flatMap((block) => {
    const [{ titleFragment }] = block;
    if (block.length === 1 || !titleFragment) return block;

    const sharedFragments = [...block[0].fragments, ...block.at(-1).fragments]
      .filter(hasNoSchedule)
      .slice(0, MAX_SHARED_FRAGMENT_COUNT);
    return block.map(({ anchor, fragments }) => ({
      anchor,
      titleFragment,
      fragments: [...new Set([titleFragment, ...fragments, ...sharedFragments])],
    }));
  });
}

/** True for "All meetings start at 7 at the Lodge". */
export function isGeneralRule(fragment) {
  const hasValues = fragment.times.length > 0 || Boolean(fragment.venue);
  return hasValues && hasNoSchedule(fragment) && GENERAL_RULE_PATTERN.test(fragment.text);
}

/** Sets `defaults` of an Entry to the general rules that cover it. */
export function applyGeneralRules(entry, ruleFragments) {
  const title = entry.titleFragment?.title?.toLowerCase() ?? '';
  const defaults = ruleFragments.slice(0, MAX_SHARED_FRAGMENT_COUNT).filter(({ text }) => {
    const { subject = 'event' } = text.match(GENERAL_RULE_PATTERN).groups;
    return ANY_EVENT_PATTERN.test(subject) || title.includes(subject.toLowerCase());
  });
  return { ...entry, defaults };
}
