import { createPattern } from './patterns.js';

const MIN_CLAUSE_WORD_COUNT = 7;

// The first type that matches wins.
const TYPE_PATTERNS = {
  fundraiser: createPattern`\b(?:fund-? ?rais(?:er|ing)|car ?wash|sale|auction|raffle|pancake|spaghetti
    |fry|feed|benefit|concession|booth|stand|dine|spirit night|\w+-?a-?thon|scramble|bazaar
    |gift wrap(?:ping)?)s?\b`,
  service: createPattern`\b(?:(?<!(?:church|memorial|sunrise|worship) )service|clean-? ?up|drive(?!-in)
    |volunteer(?:ing)?|food bank|pantry|soup kitchen|work ?(?:day|party)|placement|caroling|sort(?:ing)?
    |adopt-a-\w+|planting|packing|raking|sweep|outreach|donation|care package|card writing)s?\b`,
  meeting: createPattern`\b(?:meeting|mtg|practice|rehearsal|election|initiation|installation|degree
    |ritual|council|board(?! game)|inspection|official visit|training|class|obligation|planning
    |committee|orientation|court of honor|investiture)s?\b`,
  social: createPattern`\b(?:social|party|dance|ball|formal|prom|bowling|movie|game|picnic|bbq|barbe[cq]ue
    |cook-?(?:out|off)|potluck|dinner|supper|breakfast|brunch|lunch(?:eon)?|banquet|tea|lock-? ?in
    |sleepover|bonfire|campfire|hay ?ride|skat(?:e|ing)|sledding|tubing|swim(?:ming)?|hik(?:e|ing)
    |camp(?:-?out|ing)|paintball|laser tag|golf|karaoke|trivia|bingo|pizza|ice cream|outing|trip|fun
    |friendship|escape room|bash|mixer|gala|luau|\w+ball|canoe(?:ing)?|kayaking|rafting|fishing)s?\b`,
};

const OTHER_EVENT_PATTERN = createPattern`\b(?:night|day|weekend|ceremony|conclave|convention|conference
  |session|grand (?:assembly|bethel)|retreat|camp(?:oree)?|parade|\w*fest(?:ival)?|fair|carnival|show
  |concert|recital|tournament|competition|contest|derby|workshop|clinic|seminar|visit|tour|reception
  |open house|celebration|kick-?off|walk|run|race|5k|hunt|pageant|photos|pictures|pick-?up|tryouts?
  |rally|summit|graduation|awards|study|project|program|service|ride|maze|carving|painting|decorating
  |exchange|overnight|reunion|worship|scrimmage|audition|delivery|build|shift)s?\b`;

const VENUE_PATTERN = createPattern`\b(?:hall|lodge|temple|cent(?:er|re)|park|church|chapel|school|library
  |(?<!escape )room|gym(?:nasium)?|fields?|stadium|arena|rink|lanes|alley|beach|lake|pond|farms?|ranch
  |cabin|pier|inn|hotel|(?<!open |haunted )\w*house|home|place|plaza|square|mall|lot|station|cemetery
  |pavilion|auditorium|ballroom|cafeteria|cafe|diner|restaurant|grill|pizzeria|theat(?:er|re)|cinemas?
  |museum|zoo|pool|\w*grounds?|shelter|hospital|gardens?|(?<!(?:parents'?|mothers'?|booster|book) )club|barn|orchard|trail(?:head)?|store|market
  |elementary|high|college|university|campus|office|basement|kitchen|sanctuary|courtyard|commons?
  |building|annex|armory|resort|marina|landing|course|complex|bank|pantry|manor|legion|vfw|ymca|post
  |(?:lake|creek|river|pines?) camp|shrine|rite|street|st|avenue|ave|road|rd|downtown|zoom|online|google meet|teams)
  (?: (?:no\. ?|#)?[^a-z ]+| [a-z])?$|^(?:camp|lake|fort) (?!day|out|trip|clean|sign)\w|^rm\b`;

const HEADING_PATTERN = createPattern`\b(?:schedule|calendar|upcoming|events|dates|activities|agenda
  |newsletter|term plan|save the date|invited|invites?|presents|(?:hosted|sponsored|presented) by)\b
  |\b(?:chapter|bethel|assembly|troop|pack),? (?:no\.? ?|#)?[^a-z ]+$|\b(?:chapter|demolay)$`;

const PROSE_PATTERN = createPattern`\b(?:is|are|was|will|be|has|have|having|we|our|you|your|u|ur|us|i|it|its
  |theres?|please|pls|let'?s|don'?t|takes place|runs|meets|starts|begins|opens|returns|happens|follows
  |kicks|comes?|who'?s|anyone|wants?|going|gonna|moved|rescheduled|postponed|remember|that|who|were|had|thanks)\b(?!-)`;

export const STOP_WORDS = new Set(
  `a an the our my your ur their his her its this that these those some any another each every all
  i we you u he she they it us me them who what which when where there here everyone everybody anyone
  i'm i'll i'd i've we're we'll we've we'd you're you'll they're it's it'll that's there's theres
  let's lets who's whos don't dont can't won't y'all is are was were be been being am will would can
  could should may might must shall has have had having do does doing did get gets got go goes going
  gonna come comes coming join joining hold holds holding held host hosts hosting hosted take takes
  taking start starts starting begin begins beginning runs running meet meets gather gathering set
  scheduled planned plan booked confirmed moved changed rescheduled postponed pushed happen happens
  happening follow follows followed falls returns opens kicks kick wrap wraps close finish end ends
  head heading headed leave leaves leaving arrive attend help helping need needs needed want wants
  hope see invite invites invited announce forget remember reminder mark save note know think asked
  throwing putting lined pleased excited happy glad proud cordially please pls thanks thank
  at @ in on for to from by with about into up out off over after before during until around as
  and or but so if because since then also plus just still now again finally lastly first next last
  not no yes too very really usual instead back sharp later soon officially hey hi ok okay oh lol btw
  fyi guys volunteers helpers drivers chaperones people
  month year term season things rehearses one beforehand afterward afterwards outside behind front annual big ahead everybody's`.split(
    /\s+/,
  ),
);

export function guessEventType(text) {
  return Object.keys(TYPE_PATTERNS).find((type) => TYPE_PATTERNS[type].test(text));
}

export const isVenueName = (text) => VENUE_PATTERN.test(text);
export const isHeading = (text) => HEADING_PATTERN.test(text);

export function isEventName(text) {
  return (Boolean(guessEventType(text)) || OTHER_EVENT_PATTERN.test(text)) && !isVenueName(text);
}

/** A name in title case, such as "Thank You Dinner", is not prose. */
export function isProse(text) {
  const isTitleCase =
    /[a-z]/.test(text) && !/(?:^| )(?!(?:a|an|and|at|for|in|of|on|the|to|with)\b)[a-z]/.test(text);
  const isClause =
    text.split(/ (?:at|@|in) /)[0].split(' ').length >= MIN_CLAUSE_WORD_COUNT &&
    / (?:an?|the) /.test(text);
  return (
    (isClause || PROSE_PATTERN.test(text)) &&
    !(isTitleCase && !/^(?:our|join|you|we|it)\b/i.test(text))
  );
}
