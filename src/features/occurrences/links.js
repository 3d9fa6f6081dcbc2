import { router } from 'expo-router';

export function openOccurrence(occurrenceId) {
  router.navigate(`/occurrences/${occurrenceId}`);
}
