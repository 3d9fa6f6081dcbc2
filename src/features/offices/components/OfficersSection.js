import { useState } from 'react';
import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { formatCount, joinDetails } from '../../../lib/text';
import { useOfficers } from '../api';
import { findCommonTermEnd, formatTermDate } from '../terms';

const PREVIEW_ROW_COUNT = 2;

function OfficerRow({ officer: { title, holderName }, isFirst }) {
  if (!holderName) return <ListRow icon="ribbon-outline" title={title} subtitle="No one listed" />;

  return (
    <ListRow
      leading={<Avatar name={holderName} tone={isFirst ? 'accentContainer' : 'muted'} />}
      title={holderName}
      subtitle={title}
    />
  );
}

function renderOfficerRow(officer, index) {
  return <OfficerRow key={officer.officeId} officer={officer} isFirst={index === 0} />;
}

function OfficerList({ officers }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const holders = officers.filter((officer) => officer.holderName);
  const previewHolders = holders.slice(0, PREVIEW_ROW_COUNT);
  const termEnd = findCommonTermEnd(holders);

  return (
    <Section title={joinDetails('Officers', termEnd && `through ${formatTermDate(termEnd)}`)}>
      <RowGroup>
        {previewHolders.map(renderOfficerRow)}
        {officers.length > previewHolders.length && (
          <ListRow
            title={`All ${formatCount(officers.length, 'office')}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet title="Officers" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>{officers.map(renderOfficerRow)}</RowGroup>
      </Sheet>
    </Section>
  );
}

export function OfficersSection({ calendarId }) {
  const query = useOfficers(calendarId);
  if (query.data) return query.data.length > 0 && <OfficerList officers={query.data} />;

  return (
    <Section title="Officers">
      {query.isError ? (
        <RowGroup>
          <ListRow
            icon="cloud-offline-outline"
            title="Officers didn’t load"
            value="Retry"
            onPress={() => query.refetch()}
          />
        </RowGroup>
      ) : (
        <SkeletonRows rowCount={PREVIEW_ROW_COUNT} />
      )}
    </Section>
  );
}
