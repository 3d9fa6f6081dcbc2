// The audience and wording of each notification that is not about a change to an event.
import { findSubjects, listAdminIds, listPermissionHolderIds } from './audienceRepository.js';
import { notifyUsers } from './service.js';

async function getSubject(client, userId) {
  return (await findSubjects(client, [userId])).get(userId);
}

/** A dependent's notifications are read by a guardian, so they name the dependent. */
const formatPossessive = ({ isDependent, displayName }) =>
  isDependent ? `${displayName}’s` : 'Your';

async function notifyReviewers(client, caller, permission, message) {
  const { calendarId } = message;
  const userIds = await listPermissionHolderIds(client, {
    calendarId,
    permission,
    now: caller.now,
  });
  await notifyUsers(client, caller, { ...message, userIds });
}

export async function notifyJoinRequest(client, caller, { calendarId, userId }) {
  const { displayName } = await getSubject(client, userId);
  await notifyReviewers(client, caller, 'reviewRequests', {
    type: 'joinRequested',
    title: 'New request to join',
    body: `${displayName} asked to join.`,
    path: `/calendars/${calendarId}/manage/requests`,
    calendarId,
    subjectUserId: userId,
  });
}

export async function notifyJoinDecision(client, caller, decision) {
  const { calendarId, userId, isApproved, reason } = decision;
  const request = `${formatPossessive(await getSubject(client, userId))} request to join`;
  const content = isApproved
    ? {
        type: 'joinApproved',
        title: `${request} was approved`,
        body: 'Members-only events now show in your feed.',
      }
    : { type: 'joinDeclined', title: `${request} was declined`, body: reason };
  await notifyUsers(client, caller, {
    ...content,
    userIds: [userId],
    path: `/calendars/${calendarId}`,
    calendarId,
    subjectUserId: userId,
  });
}

export async function notifySuggestion(client, caller, { suggestionId, event }) {
  const { displayName } = await getSubject(client, caller.userId);
  await notifyReviewers(client, caller, 'reviewSuggestions', {
    type: 'suggestionCreated',
    title: 'New suggestion',
    body: `${displayName} suggested a change to ${event.title}.`,
    path: `/suggestions/${suggestionId}`,
    calendarId: event.calendarId,
    eventId: event.id,
    subjectUserId: caller.userId,
  });
}

export function notifySuggestionDecision(client, caller, suggestion) {
  const { id, status, reason, authorId, calendarId, eventId, eventTitle } = suggestion;
  const content =
    status === 'applied'
      ? { type: 'suggestionApplied', body: `${eventTitle} is updated.` }
      : { type: 'suggestionDeclined', body: `${eventTitle}: ${reason}` };
  return notifyUsers(client, caller, {
    ...content,
    userIds: [authorId],
    title: `Your suggestion was ${status}`,
    path: `/suggestions/${id}`,
    calendarId,
    eventId,
  });
}

export async function notifyCalendarRequest(client, caller, { name }) {
  await notifyUsers(client, caller, {
    userIds: await listAdminIds(client),
    type: 'calendarRequested',
    title: 'New calendar request',
    body: `${name} is waiting for review.`,
    path: '/admin',
    subjectUserId: caller.userId,
  });
}

/** An approval has `calendarId`, and a refusal has `reason`. */
export function notifyCalendarDecision(client, caller, { userId, name, calendarId, reason }) {
  const content = calendarId
    ? {
        type: 'calendarApproved',
        title: 'Your calendar request was approved',
        body: `${name} is now on Trestle.`,
        path: `/calendars/${calendarId}`,
      }
    : {
        type: 'calendarDeclined',
        title: 'Your calendar request was declined',
        body: `${name}: ${reason}`,
        path: '/calendar-requests',
      };
  return notifyUsers(client, caller, { ...content, userIds: [userId] });
}

export async function notifyTermTransitions(client, now, transitions) {
  const holders = await findSubjects(
    client,
    transitions.map(({ userId }) => userId),
  );
  const messages = transitions.map(({ kind, calendarId, userId, officeTitle }) => {
    const term = `${formatPossessive(holders.get(userId))} term as ${officeTitle}`;
    const content =
      kind === 'began'
        ? { type: 'termBegan', title: `${term} has begun`, body: 'Congratulations!' }
        : { type: 'termEnded', title: `${term} has ended`, body: 'Thank you for serving.' };
    const path = `/calendars/${calendarId}`;
    return { ...content, userIds: [userId], path, calendarId, subjectUserId: userId };
  });
  await notifyUsers(client, { now }, messages);
}

export function notifyTwoStepReset(client, { userId, now }) {
  const message = {
    userIds: [userId],
    type: 'twoStepResetRequested',
    title: 'Someone asked to turn off two-step sign-in',
    body: 'It turns off 72 hours after the request. If it wasn’t you, cancel it in Profile.',
    path: '/profile',
  };
  return notifyUsers(client, { now }, message);
}
