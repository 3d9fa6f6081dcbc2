import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useFeedback } from '../../../components/ui/useFeedback';
import { listAnswerWrites } from '../familyRsvps';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../mutationQueue/store';
import { ANSWER_LABELS, findRsvp } from '../rsvps';

/** Going, Maybe and No for `userId`. Pressing the selected answer clears it. */
export function RsvpButtons({
  occurrence,
  userId,
  personName,
  size,
  unselectedTone = 'muted',
  buttonClassName,
}) {
  const enqueueWrite = useEnqueueWrite();
  const { reportSuccess } = useFeedback();
  const { rsvps } = useOccurrenceWithQueue(occurrence);
  const rsvp = findRsvp({ rsvps }, userId);

  function selectAnswer(pressedAnswer) {
    const answer = pressedAnswer === rsvp?.answer ? null : pressedAnswer;
    for (const write of listAnswerWrites(rsvps, { userId, answer })) {
      enqueueWrite(occurrence, write);
    }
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
            accessibilityLabel={personName ? `${label}, ${personName}` : label}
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
