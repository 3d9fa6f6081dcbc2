import { ConflictError } from '../../lib/errors.js';

export function getTermStatus({ termStart, termEnd }, today) {
  if (termEnd < today) return 'past';
  return termStart > today ? 'future' : 'current';
}

/** An office has one holder at a time. The installation `ignoredId` is left out of the check. */
export function requireVacancy(office, { termStart, termEnd }, ignoredId) {
  const overlapping = office.installations.find(
    (other) => other.id !== ignoredId && other.termStart <= termEnd && other.termEnd >= termStart,
  );
  if (!overlapping) return;

  throw new ConflictError(
    'TERM_OVERLAP',
    `Term ${termStart} to ${termEnd} overlaps installation ${overlapping.id} of office ${office.id}`,
    {
      title: office.title,
      displayName: overlapping.displayName,
      termStart: overlapping.termStart,
      termEnd: overlapping.termEnd,
    },
  );
}

/**
 * Returns the SlateChange that a slate with `term` makes to `office`. Only a term that began before
 * `term.termStart` can be shortened; no term is extended or deleted.
 */
export function planSlateChange(office, term, isAssigned) {
  const incumbent = office.installations.find(
    (installation) => getTermStatus(installation, term.termStart) === 'current',
  );
  const outgoing = incumbent && incumbent.termStart < term.termStart ? incumbent : null;
  const change = {
    officeId: office.id,
    title: office.title,
    shortenedInstallation: null,
    continuingInstallation: null,
  };

  if (isAssigned) {
    requireVacancy(office, term, outgoing?.id);
    return { ...change, outcome: 'installed', shortenedInstallation: outgoing };
  }
  if (incumbent && (office.isContinuing || !outgoing)) {
    return { ...change, outcome: 'continuing', continuingInstallation: incumbent };
  }
  return { ...change, outcome: 'vacant', shortenedInstallation: outgoing };
}
