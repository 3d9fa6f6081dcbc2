import { View } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ChoiceIndicator, ChoiceRow } from '../../../components/ui/ChoiceRow';
import { SectionItem } from '../../../components/ui/Section';
import { describeRecorder, formatHours } from '../entries';

const ANSWER_LABELS = { going: 'Not marked yet', maybe: 'Said maybe', no: 'Said no' };

// Every state has a second line, so a tap does not move the rows beneath it.
function describeStatus({ isSaving, entry, answer }) {
  if (isSaving) return 'Saving…';
  return entry ? describeRecorder(entry) : (ANSWER_LABELS[answer] ?? 'No RSVP');
}

export function RosterRow({ row, isServiceEvent, onToggle, onSelectEntry }) {
  const { member, sectionTitle, isFirst, isLast } = row;
  const { displayName, entry, isPresent, isSaving } = member;
  const isOffline = useIsOffline();
  const hasHoursButton = isPresent && entry !== null && (isServiceEvent || entry.hours > 0);

  return (
    <SectionItem title={sectionTitle} isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <ChoiceRow
            role="checkbox"
            title={displayName}
            subtitle={describeStatus(member)}
            isSelected={isPresent}
            disabled={isOffline}
            aria-busy={isSaving}
            leading={
              <View className={isOffline ? 'opacity-40' : 'opacity-100'}>
                <ChoiceIndicator isSelected={isPresent} />
              </View>
            }
            trailing={null}
            onPress={() => onToggle(member)}
          />
        </View>
        {hasHoursButton && (
          <Button
            label={`${entry.hours} h`}
            accessibilityLabel={`${formatHours(entry.hours)} for ${displayName}`}
            size="small"
            tone="accentContainer"
            className="-ml-2 mr-3"
            onPress={() => onSelectEntry(entry)}
          />
        )}
      </View>
    </SectionItem>
  );
}
