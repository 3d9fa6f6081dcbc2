import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../lib/text';
import { ChangeList, ChangeValue, VALUE_BOX_CLASS } from '../../eventChanges/components/ChangeList';
import { PosterImage } from '../../occurrences/components/PosterImage';

function PlainValue({ label, value }) {
  return (
    <View accessible className={`bg-background ${VALUE_BOX_CLASS}`}>
      <Text variant="caption" color="text-muted">
        {label}
      </Text>
      <ChangeValue value={value} />
    </View>
  );
}

/** A struck-out Before and a green After would read as applied. */
const renderDeclinedColumns = ({ before, after }) => (
  <Columns gapClass="gap-1.5">
    <PlainValue label="Original" value={before} />
    <PlainValue label="Suggested" value={after} />
  </Columns>
);

/** The thumbnail in the list of changes is too small to read before it is published. */
function SuggestedPoster({ posterUrl }) {
  return (
    <Section title="New poster">
      <Card>
        <View accessible role="img" aria-label="Suggested poster" className="h-[420px]">
          <PosterImage posterUrl={posterUrl} contentFit="contain" />
        </View>
      </Card>
    </Section>
  );
}

export function SuggestedChanges({ suggestion: { changes, status } }) {
  const posterUrl = changes.find(({ field }) => field === 'posterUrl')?.to;
  return (
    <>
      <Section title={formatCount(changes.length, 'change')}>
        <ChangeList
          changes={changes}
          renderColumns={status === 'declined' ? renderDeclinedColumns : undefined}
        />
      </Section>
      {status === 'open' && Boolean(posterUrl) && <SuggestedPoster posterUrl={posterUrl} />}
    </>
  );
}
