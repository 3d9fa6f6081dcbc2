import { useContext } from 'react';
import { getErrorMessage } from '../../api/errors';
import { InsideSheetContext } from '../../components/ui/Sheet';
import { useSubmission } from '../../components/ui/useSubmission';

const ERROR_MESSAGES = {
  ADVISOR_NOT_ADULT: 'Only adults can be advisors.',
  CLAIM_NOT_PENDING: 'That request has expired. Make a new code to try again.',
  GUARDIAN_BLOCKED: 'This person can’t be added. Talk to one of the chapter’s advisors.',
  INVITE_NOT_VALID: 'Invite not valid',
  JOIN_BLOCKED: 'You can’t ask to join this chapter. Talk to one of its advisors.',
  LAST_ADVISOR: 'A chapter needs an advisor. Make another adult an advisor first.',
  LAST_GUARDIAN: 'A child needs a guardian. Invite another one first.',
  MEMBERSHIP_CHANGED: 'Your request was just answered. Take another look.',
  REQUEST_NOT_PENDING: 'That request was already answered or withdrawn.',
  TOO_MANY_INVITES: 'You have 20 invites. Revoke one to make another.',
  TOO_MANY_ROLES: 'You have 50 roles. Delete one to add another.',
};

export function getCalendarErrorMessage(error) {
  return error && getErrorMessage(error, ERROR_MESSAGES);
}

/** A failure shows in a toast, except in a sheet, which must show `errorMessage` inline. */
export function useCalendarSubmission(mutation) {
  const hasErrorToast = !useContext(InsideSheetContext);
  const submission = useSubmission(mutation, {
    formatError: getCalendarErrorMessage,
    hasErrorToast,
  });
  return hasErrorToast ? { ...submission, errorMessage: null } : submission;
}
