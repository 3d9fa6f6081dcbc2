import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../mutationQueue/store';
import { ANSWER_LABELS, findRsvp } from '../rsvps';

/** Going, Maybe and No for `userId`. Pressing the selected answer clears it. */
export function RsvpButtons({
  occurrence,
  userId,
  size,
  unselectedTone = 'muted',
  buttonClassName,
}) {
  const enqueueWrite = useEnqueueWrite();
  const { reportSuccess } = useFeedback();
  const rsvp = findRsvp(useOccurrenceWithQueue(occurrence), userId);

  function selectAnswer(pressedAnswer) {
    const answer = pressedAnswer === rsvp?.answer ? null : pressedAnswer;
    const guestCount = answer === 'no' ? 0 : (rsvp?.guestCount ?? 0);
    enqueueWrite(occurrence, { type: 'rsvp', userId, answer, guestCount });
    reportSuccess();
  }

  return (
    <View
      role="radiogroup"
      aria-label={`RSVP to ${occurrence.title}`}
      className="shrink flex-row flex-wrap gap-1.5"
    >
      {Object.entries(ANSWER_LABELS).map(([answer, label]) => {
        const isSelected = answer === rsvp?.answer;
        return (
          <Button
            key={answer}
            role="radio"
            aria-checked={isSelected}
            label={label}
            size={size}
            icon={isSelected ? 'checkmark' : undefined}
            tone={isSelected ? 'accent' : unselectedTone}
            className={buttonClassName}
            onPress={() => selectAnswer(answer)}
          />
        );
      })}
    </View>
  );
}
