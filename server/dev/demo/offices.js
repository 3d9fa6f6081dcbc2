import { addDays, addMonths } from '../../src/lib/time.js';
import { handOverSlate, updateTerm } from '../../src/modules/offices/installationService.js';
import { getOfficeRoster } from '../../src/modules/offices/roster.js';
import { updateOffice } from '../../src/modules/offices/service.js';

const PAST_SLATE_COUNT = 2;

/** Gives the test logins' chapter past slates, and a treasurer who serves a whole year. */
export async function seedOfficeHistory(client, { calendars: [calendar], now }) {
  const calendarId = calendar.id;
  const advisor = { userId: calendar.advisorId, now };
  const { offices } = await getOfficeRoster(client, advisor, calendarId);
  const treasurerOffice = offices.find(({ title }) => title === 'Treasurer');
  const [treasurerTerm] = treasurerOffice.installations;
  const getTermStart = (slateOffset) => addMonths(treasurerTerm.termStart, 6 * slateOffset);

  for (let slateAge = 1; slateAge <= PAST_SLATE_COUNT; slateAge += 1) {
    await handOverSlate(client, advisor, {
      calendarId,
      termStart: getTermStart(-slateAge),
      termEnd: addDays(getTermStart(1 - slateAge), -1),
      assignments: offices.map((office, index) => ({
        officeId: office.id,
        userId: calendar.memberIds[index + 7 * slateAge],
      })),
    });
  }

  await updateOffice(client, advisor, {
    calendarId,
    officeId: treasurerOffice.id,
    isContinuing: true,
  });
  await updateTerm(client, advisor, {
    calendarId,
    installationId: treasurerTerm.id,
    baseTerm: treasurerTerm,
    termStart: treasurerTerm.termStart,
    termEnd: addDays(getTermStart(2), -1),
  });
}
