import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { Text } from '../../../components/ui/Text';
import { PosterImage } from '../../occurrences/components/PosterImage';
import { describeChanges } from '../describeChanges';

export const VALUE_BOX_CLASS = 'grow gap-0.5 rounded-field px-3 py-2.5';

/** One side of a change: its poster, or else its text. Other props go to Text. */
export function ChangeValue({ value: { text, posterUrl }, ...textProps }) {
  if (!posterUrl) return <Text {...textProps}>{text}</Text>;
  return (
    <View className="mt-1 h-32">
      <PosterImage posterUrl={posterUrl} size="thumbnail" contentFit="contain" alt={text} />
    </View>
  );
}

function BeforeAndAfter({ before, after }) {
  return (
    <Columns gapClass="gap-1.5">
      <View accessible className={`bg-background ${VALUE_BOX_CLASS}`}>
        <Text variant="caption" color="text-muted">
          Before
        </Text>
        <ChangeValue value={before} color="text-muted" className="line-through" />
      </View>
      <View accessible className={`bg-success-container ${VALUE_BOX_CLASS}`}>
        <Text variant="caption" color="success">
          After
        </Text>
        <ChangeValue value={after} color="success" weight="bold" />
      </View>
    </Columns>
  );
}

/**
 * A card with two columns for each of the API's field `changes`. `renderColumns({ field, label,
 * before, after })` replaces the Before and After columns; the last two are for ChangeValue.
 */
export function ChangeList({ changes, renderColumns = (row) => <BeforeAndAfter {...row} /> }) {
  return (
    <RowGroup>
      {describeChanges(changes).map(({ key, label, before, after }, index) => {
        const posterUrls = key === 'posterUrl' ? changes[index] : {};
        return (
          <View key={key} className="gap-1.5 p-4">
            <Text variant="caption" weight="semibold">
              {label}
            </Text>
            {renderColumns({
              field: key,
              label,
              before: { text: before, posterUrl: posterUrls.from },
              after: { text: after, posterUrl: posterUrls.to },
            })}
          </View>
        );
      })}
    </RowGroup>
  );
}
