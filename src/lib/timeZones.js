/** The zones that an editor can pick, by database name. */
export const US_TIME_ZONE_NAMES = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Puerto_Rico': 'Atlantic Time',
};

/** "Central Time", or for any other zone the name of its city: "Detroit Time". */
export function getTimeZoneName(timeZone) {
  return US_TIME_ZONE_NAMES[timeZone] ?? `${timeZone.split('/').at(-1).replace(/_/g, ' ')} Time`;
}
