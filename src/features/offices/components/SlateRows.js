import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useItemSheet } from '../../../components/ui/useItemSheet';
import { formatList, joinDetails } from '../../../lib/text';
import { RADII } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { findOutgoingInstallation, isHolderContinuing } from '../terms';
import { describeCurrentOffices, MemberPicker } from './MemberPicker';

function getChoiceProps({ office, termStart, member }) {
  if (member) return { label: member.displayName, tone: 'accentContainer' };
  return isHolderContinuing(office, termStart)
    ? { label: 'Continues', icon: 'repeat', tone: 'success' }
    : { label: 'Choose', icon: 'add', tone: 'muted' };
}

function SlateRow({ office, termStart, member, onPress }) {
  const { isCompact } = useLayout();
  const choiceProps = getChoiceProps({ office, termStart, member });
  return (
    <View className="gap-1 px-4 py-3.5">
      <Text variant="headline">{office.title}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text
          variant="caption"
          color="text-muted"
          className={isCompact ? 'max-w-[85%]' : 'w-[42%]'}
        >
          {findOutgoingInstallation(office, termStart)?.displayName ?? 'Vacant'}
        </Text>
        <Icon name="arrow-forward" size={16} />
        <View className={`items-end ${isCompact ? 'max-w-full grow' : 'flex-1'}`}>
          <Button
            {...choiceProps}
            size="small"
            className="max-w-full"
            style={{ borderRadius: RADII.card }}
            accessibilityLabel={`${choiceProps.label}, next ${office.title}`}
            onPress={onPress}
          />
        </View>
      </View>
    </View>
  );
}

/** `membersByOfficeId` holds the member chosen for each office so far. */
export function SlateRows({ calendarId, offices, termStart, membersByOfficeId, onChange }) {
  const picker = useItemSheet();
  const pickerOffice = picker.item;

  function selectMember(member) {
    onChange({ ...membersByOfficeId, [pickerOffice.id]: member });
    picker.close();
  }

  function describeMember(member) {
    const nextTitles = offices
      .filter((office) => membersByOfficeId[office.id]?.userId === member.userId)
      .map((office) => office.title);
    return joinDetails(
      describeCurrentOffices(member),
      nextTitles.length > 0 && `Next ${formatList(nextTitles)}`,
    );
  }

  return (
    <>
      <RowGroup>
        {offices.map((office) => (
          <SlateRow
            key={office.id}
            office={office}
            termStart={termStart}
            member={membersByOfficeId[office.id]}
            onPress={() => picker.open(office)}
          />
        ))}
      </RowGroup>
      <Sheet title={`Next ${pickerOffice?.title}`} isOpen={picker.isOpen} onClose={picker.close}>
        {pickerOffice && (
          <MemberPicker
            key={pickerOffice.id}
            calendarId={calendarId}
            selectedMember={membersByOfficeId[pickerOffice.id]}
            emptyLabel={
              isHolderContinuing(pickerOffice, termStart) ? 'Keep the holder' : 'Leave vacant'
            }
            describeMember={describeMember}
            onSelect={selectMember}
          />
        )}
      </Sheet>
    </>
  );
}
