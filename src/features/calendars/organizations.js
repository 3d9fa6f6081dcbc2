import { formatCity, joinDetails } from '../../lib/text';

export const ORGANIZATIONS = {
  demolay: { name: 'DeMolay', shortName: 'DeMolay', tone: 'inverse' },
  jobsDaughters: { name: 'Job’s Daughters', shortName: 'Job’s Daughters', tone: 'muted' },
  rainbow: { name: 'Rainbow for Girls', shortName: 'Rainbow', tone: 'accentContainer' },
};

/** "DeMolay · Cedar Falls, IA". */
export function describeCalendar(calendar) {
  return joinDetails(ORGANIZATIONS[calendar.organization].name, formatCity(calendar));
}
