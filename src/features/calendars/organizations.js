export const ORGANIZATIONS = {
  demolay: { name: 'DeMolay', shortName: 'DeMolay', tone: 'inverse' },
  jobsDaughters: { name: 'Job’s Daughters', shortName: 'Job’s Daughters', tone: 'muted' },
  rainbow: { name: 'Rainbow for Girls', shortName: 'Rainbow', tone: 'accentContainer' },
};

/** "DeMolay · Cedar Falls, IA". */
export function describeCalendar({ organization, city, state }) {
  return `${ORGANIZATIONS[organization].name} · ${city}, ${state}`;
}
