// Invented chapters in real towns. The first one is shared by the test logins.
const CHAPTER_ROWS = [
  ['Cedar Falls Chapter', 'demolay', 'Cedar Falls', 'IA'],
  ['Riverbend Assembly', 'rainbow', 'Waterloo', 'IA'],
  ['Bethel No. 42', 'jobsDaughters', 'Cedar Rapids', 'IA'],
  ['Capitol View Chapter', 'demolay', 'Des Moines', 'IA'],
  ['Prairie Rose Assembly', 'rainbow', 'Ames', 'IA'],
  ['North Star Chapter', 'demolay', 'Rochester', 'MN', 'members'],
  ['Bethel No. 18', 'jobsDaughters', 'Saint Paul', 'MN'],
  ['Lakeshore Assembly', 'rainbow', 'Duluth', 'MN'],
  ['Gateway Chapter', 'demolay', 'St. Louis', 'MO'],
  ['Fountain City Assembly', 'rainbow', 'Kansas City', 'MO'],
  ['Bethel No. 7', 'jobsDaughters', 'Columbia', 'MO', 'members'],
  ['Four Lakes Chapter', 'demolay', 'Madison', 'WI'],
  ['Bethel No. 63', 'jobsDaughters', 'La Crosse', 'WI'],
  ['Fox Valley Assembly', 'rainbow', 'Aurora', 'IL'],
  ['Sangamon Chapter', 'demolay', 'Springfield', 'IL'],
  ['Bluebonnet Assembly', 'rainbow', 'Austin', 'TX'],
  ['Trinity Forks Chapter', 'demolay', 'Fort Worth', 'TX'],
  ['Bethel No. 29', 'jobsDaughters', 'El Paso', 'TX'],
  ['Flatirons Chapter', 'demolay', 'Boulder', 'CO'],
  ['Columbine Assembly', 'rainbow', 'Colorado Springs', 'CO', 'members'],
  ['Saguaro Chapter', 'demolay', 'Tucson', 'AZ'],
  ['Golden Poppy Assembly', 'rainbow', 'Sacramento', 'CA'],
  ['Harbor Light Chapter', 'demolay', 'San Diego', 'CA'],
  ['Bethel No. 115', 'jobsDaughters', 'Pasadena', 'CA'],
  ['Evergreen Chapter', 'demolay', 'Tacoma', 'WA'],
  ['Bethel No. 51', 'jobsDaughters', 'Spokane', 'WA'],
  ['Three Rivers Assembly', 'rainbow', 'Pittsburgh', 'PA'],
  ['Conestoga Chapter', 'demolay', 'Lancaster', 'PA'],
  ['Bethel No. 9', 'jobsDaughters', 'Tampa', 'FL'],
  ['Trade Winds Assembly', 'rainbow', 'Honolulu', 'HI'],
];

const DESCRIPTIONS = {
  demolay: 'Leadership, service and a lot of pancakes. Families are welcome at every open event.',
  jobsDaughters:
    'We plan our own term, run our own meetings and raise money for causes we pick. Come and visit.',
  rainbow:
    'Friends who volunteer together, speak up together and never turn down a sleepover. Guests welcome.',
};

const HALLS = [
  ['Masonic Center', '410 Alder St'],
  ['Riverside Lodge Hall', '88 Commercial St'],
  ['Temple Hall', '1275 Linden Ave'],
  ['Lodge Hall', '36 Orchard Rd'],
];

const MEETING_PATTERNS = [
  ['2nd and 4th Tuesdays, 7:00 PM', '2TU,4TU', '19:00', '20:30'],
  ['1st and 3rd Mondays, 6:30 PM', '1MO,3MO', '18:30', '20:00'],
  ['2nd and 4th Thursdays, 7:00 PM', '2TH,4TH', '19:00', '20:30'],
  ['1st and 3rd Wednesdays, 7:30 PM', '1WE,3WE', '19:30', '21:00'],
];

export const CHAPTERS = CHAPTER_ROWS.map((row, index) => {
  const [name, organization, city, state, visibility = 'public'] = row;
  const [hallName, street] = HALLS[index % HALLS.length];
  const [meetingSchedule, weekdays, startTime, endTime] =
    MEETING_PATTERNS[index % MEETING_PATTERNS.length];

  return {
    name,
    organization,
    city,
    state,
    visibility,
    description: DESCRIPTIONS[organization],
    hallName,
    address: `${street}, ${city}, ${state}`,
    meetingSchedule,
    meeting: { rrule: `FREQ=MONTHLY;BYDAY=${weekdays}`, startTime, endTime },
  };
});
