import { View } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { Badge } from '../../../components/ui/Badge';
import { Divider, RowGroupItem } from '../../../components/ui/Card';
import { ChoiceIndicator } from '../../../components/ui/ChoiceRow';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinPhrases } from '../../../lib/text';
import { describeRequirement, listWarningBadges, summarizeDraft } from '../labels';
import { DraftForm } from './DraftForm';

function DraftHeading({ title, summary, draft, isExpanded, onPress }) {
  const requirement = !draft.isComplete && `Needs ${describeRequirement(draft)}`;
  const badges = listWarningBadges(draft);
  return (
    <Touchable
      label={joinPhrases([title, requirement, summary, ...badges.map(({ label }) => label)])}
      aria-expanded={isExpanded}
      className="min-h-[52px] flex-1 flex-row items-center gap-1 py-3.5 pr-3"
      onPress={onPress}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-1.5">
          <Text variant="headline" className="max-w-full">
            {title}
          </Text>
          {Boolean(requirement) && <Badge label={requirement} tone="danger" icon="alert-circle" />}
        </View>
        {!isExpanded && (
          <Text variant="caption" color="text-muted">
            {summary}
          </Text>
        )}
        {!isExpanded && badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}

export function DraftRow({
  row: { draft, isExpanded, isFirst, isLast },
  calendarTimeZone,
  onExpand,
  onEdit,
}) {
  const { haptics } = useAdapters();
  const { sourceKey, isSelected, isComplete } = draft;
  const title = draft.fields.title.trim() || 'Untitled event';
  const changeDraft = (changes) => onEdit([sourceKey], changes);

  function toggleSelection() {
    if (isComplete) {
      haptics.playSelection();
      changeDraft({ isSelected: !isSelected });
    } else {
      haptics.playFailure();
      onExpand(sourceKey);
    }
  }

  return (
    <View className={isLast ? 'pb-3' : ''}>
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <View className="flex-row">
          <Touchable
            role="checkbox"
            label={title}
            aria-checked={isSelected}
            className="w-[50px] justify-center pl-3.5"
            onPress={toggleSelection}
          >
            <ChoiceIndicator isSelected={isSelected} />
          </Touchable>
          <DraftHeading
            title={title}
            summary={summarizeDraft(draft, calendarTimeZone)}
            draft={draft}
            isExpanded={isExpanded}
            onPress={() => onExpand(sourceKey, !isExpanded)}
          />
        </View>
        {isExpanded && <Divider />}
        {isExpanded && <DraftForm key={sourceKey} draft={draft} onChange={changeDraft} />}
      </RowGroupItem>
    </View>
  );
}
