import { groupBy } from '../../lib/collections';
import { addDaysToDate, addMonthsToDate, formatDateWithYear, formatPeriod } from '../../lib/dates';

const DEFAULT_TERM_MONTHS = 6;

export const formatTermDate = (date) => formatDateWithYear(date, 'MMMM\u00a0d');

export const formatTerm = ({ termStart, termEnd }) => formatPeriod(termStart, termEnd);

export const getTermDates = ({ termStart, termEnd }) => ({ termStart, termEnd });

export const isValidTerm = ({ termStart, termEnd }) => termEnd >= termStart;

export function createDefaultTerm(termStart) {
  return { termStart, termEnd: addDaysToDate(addMonthsToDate(termStart, DEFAULT_TERM_MONTHS), -1) };
}

/** Returns the most frequent `termEnd`, or undefined without terms. */
export function findCommonTermEnd(terms) {
  const groups = [...groupBy(terms, ({ termEnd }) => termEnd)];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

export function findInstallation(office, status) {
  return office.installations.find((installation) => installation.status === status);
}

function findLastOpenInstallation(office) {
  return office.installations.filter(({ status }) => status !== 'past').at(-1);
}

/** Returns the installation that a term starting on `termStart` follows or shortens. */
export function findOutgoingInstallation(office, termStart) {
  return office.installations
    .filter((installation) => installation.termStart < termStart)
    .filter(({ status, termEnd }) => status !== 'past' || termEnd >= termStart)
    .at(-1);
}

/** Returns the last day of `outgoing` once a new term starts on `termStart`. */
export function getOutgoingTermEnd(outgoing, termStart) {
  return outgoing.termEnd < termStart ? outgoing.termEnd : addDaysToDate(termStart, -1);
}

export function isHolderContinuing(office, termStart) {
  const outgoing = findOutgoingInstallation(office, termStart);
  return office.isContinuing && outgoing !== undefined && outgoing.termEnd >= termStart;
}

/** Returns the last day of the slate that one starting on `termStart` replaces, if there is one. */
export function findOutgoingSlateEnd(offices, termStart) {
  return offices
    .filter((office) => !office.isContinuing)
    .flatMap((office) => findOutgoingInstallation(office, termStart) ?? [])
    .map((outgoing) => getOutgoingTermEnd(outgoing, termStart))
    .sort()
    .at(-1);
}

/** The next slate starts when most of the present one ends, or today if there is none. */
export function getNextSlateTerm({ offices, today }) {
  const termEnd = findCommonTermEnd(
    offices
      .filter((office) => !office.isContinuing)
      .flatMap((office) => findLastOpenInstallation(office) ?? []),
  );
  return createDefaultTerm(termEnd ? addDaysToDate(termEnd, 1) : today);
}

/** A vacancy is filled until the office's next term, or else for the term of the other officers. */
function getVacancyTerm({ offices, today }, office) {
  const nextInstallation = findInstallation(office, 'future');
  if (nextInstallation) {
    return { termStart: today, termEnd: addDaysToDate(nextInstallation.termStart, -1) };
  }

  const listInstallations = (status) =>
    offices.flatMap((otherOffice) => findInstallation(otherOffice, status) ?? []);
  const termEnd = findCommonTermEnd(listInstallations('current'));
  if (termEnd) return { termStart: today, termEnd };

  const [upcoming] = listInstallations('future');
  return upcoming ? getTermDates(upcoming) : createDefaultTerm(today);
}

/** The dates that Install proposes. A successor starts after the last scheduled holder. */
export function getNextOfficeTerm(roster, office) {
  if (!findInstallation(office, 'current')) return getVacancyTerm(roster, office);
  return createDefaultTerm(addDaysToDate(findLastOpenInstallation(office).termEnd, 1));
}
