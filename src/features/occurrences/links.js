import { router } from 'expo-router';

export function openOccurrence(occurrenceId) {
  router.push(`/occurrences/${occurrenceId}`);
}
