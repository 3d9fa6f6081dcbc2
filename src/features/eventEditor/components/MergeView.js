import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ChoiceIndicator } from '../../../components/ui/ChoiceRow';
import { Columns } from '../../../components/ui/Columns';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { Touchable } from '../../../components/ui/Touchable';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { formatCount } from '../../../lib/text';
import { ChangeList, ChangeValue, VALUE_BOX_CLASS } from '../../eventChanges/components/ChangeList';
import { FormErrorSummary } from './FormErrorSummary';

function ConflictOption({ label, value, isSelected, onPress }) {
  const colorClass = isSelected
    ? 'border-text bg-accent-container'
    : 'border-background bg-background';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${label}, ${value.text}`}
      className={`border-2 ${colorClass} ${VALUE_BOX_CLASS}`}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="caption" color="text-muted" className="shrink">
          {label}
        </Text>
        <ChoiceIndicator isSelected={isSelected} />
      </View>
      <ChangeValue value={value} weight="semibold" />
    </Touchable>
  );
}

function ConflictList({ conflicts, resolutions, onChange }) {
  function renderOptions({ field, label, before, after }) {
    const getChoiceProps = (side) => ({
      isSelected: resolutions[field] === side,
      onPress: () => onChange({ ...resolutions, [field]: side }),
    });
    return (
      <Columns role="radiogroup" aria-label={label} gapClass="gap-1.5">
        <ConflictOption label="Theirs" value={before} {...getChoiceProps('stored')} />
        <ConflictOption label="Yours" value={after} {...getChoiceProps('draft')} />
      </Columns>
    );
  }

  return (
    <ChangeSection title="Choose which to keep" changes={conflicts} renderColumns={renderOptions} />
  );
}

function ChangeSection({ title, ...listProps }) {
  if (listProps.changes.length === 0) return null;
  return (
    <Section title={title}>
      <ChangeList {...listProps} />
    </Section>
  );
}

function explainMerge({ editorName, storedChanges, conflicts }) {
  const name = editorName ?? 'Someone';
  // The version also rises with a change that no field shows.
  if (storedChanges.length + conflicts.length === 0) {
    return `${name} changed, cancelled or restored a date of this event while you were editing. Publishing keeps that too.`;
  }
  return `${name} published changes while you were editing. They’ll be merged with yours.`;
}

/** Shows the API's merge preview. Calls `onApply({ resolutions, shouldPublish })`. */
export function MergeView({ merge, isPending, onApply, onBack }) {
  const [resolutions, setResolutions] = useState({});
  const openCount = merge.conflicts.filter(({ field }) => !resolutions[field]).length;
  const isDisabled = useIsOffline() || openCount > 0;
  const explanation = explainMerge(merge);
  useAnnouncement(explanation);
  // Android's back button and iOS's back swipe return to the form, as the top bar does.
  usePreventRemove(!isPending, onBack);

  const footer = (
    <>
      <FormErrorSummary />
      <ButtonRow>
        <Button
          label="Edit more"
          className="grow"
          tone="muted"
          isDisabled={isDisabled || isPending}
          onPress={() => onApply({ resolutions, shouldPublish: false })}
        />
        <Button
          label="Publish"
          accessibilityLabel="Publish merged event"
          className="grow"
          isDisabled={isDisabled}
          isLoading={isPending}
          onPress={() => onApply({ resolutions, shouldPublish: true })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen topBar={<TopBar onBack={onBack} />} footer={footer}>
      <ScreenHeader
        overline={merge.event.title}
        title="Merge changes"
        subtitle={
          openCount > 0 ? `${formatCount(openCount, 'choice')} to make` : 'Ready to publish'
        }
      />
      <OfflineBar message="You’re offline. Finish merging once you’re back online." />
      <Text color="text-muted" className="px-1">
        {explanation}
      </Text>
      <ConflictList
        conflicts={merge.conflicts}
        resolutions={resolutions}
        onChange={setResolutions}
      />
      <ChangeSection title="Their changes" changes={merge.storedChanges} />
      <ChangeSection title="Your changes" changes={merge.draftChanges} />
    </Screen>
  );
}
