import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useLayout } from '../../../theme/useLayout';
import { useFamily } from '../../currentUser/family';
import { useOccurrenceWithQueue } from '../mutationQueue/store';
import { useEligiblePeople } from '../useEligiblePeople';
import { GuestCountRow } from './GuestCountRow';
import { RsvpButtons } from './RsvpButtons';

function PersonAnswerRow({ occurrence, person: { id, displayName, isDependent } }) {
  const { isCompact } = useLayout();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {!isCompact && (
        <Avatar name={displayName} tone={isDependent ? 'accentContainer' : 'inverse'} />
      )}
      <View className="flex-1 gap-1.5">
        <Text variant="headline">{isDependent ? displayName : 'You'}</Text>
        <RsvpButtons
          occurrence={occurrence}
          userId={id}
          personName={displayName}
          size="small"
          buttonClassName="grow"
        />
      </View>
    </View>
  );
}

function FamilyAnswers({ occurrence }) {
  const { isCompact } = useLayout();
  const eligibleIds = useEligiblePeople(occurrence).map(({ id }) => id);
  return (
    <RowGroup>
      {useFamily().map((person) =>
        eligibleIds.includes(person.id) ? (
          <PersonAnswerRow key={person.id} occurrence={occurrence} person={person} />
        ) : (
          <ListRow
            key={person.id}
            title={person.displayName}
            titleColor="text-muted"
            subtitle="This event is for members only"
            leading={!isCompact && <Avatar name={person.displayName} />}
          />
        ),
      )}
      <View className="min-h-[72px] justify-center py-3 pl-2.5 pr-4">
        <GuestCountRow occurrence={occurrence} title="Other guests" />
      </View>
    </RowGroup>
  );
}

/** Opens the sheet in which a guardian answers for each family member. Other props go to Button. */
export function FamilyRsvpButton({ occurrence, answeredTone, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasAnswers = useOccurrenceWithQueue(occurrence).rsvps.length > 0;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button
        label={hasAnswers ? 'Change answers' : 'RSVP for your family'}
        icon="people-outline"
        tone={hasAnswers ? answeredTone : 'accent'}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet title="Who’s coming?" subtitle={occurrence.title} isOpen={isOpen} onClose={closeSheet}>
        <FamilyAnswers occurrence={occurrence} />
        <Button label="Done" tone="inverse" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
