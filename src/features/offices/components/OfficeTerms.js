import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { formatTerm } from '../terms';

const SECTION_TITLES = { current: 'In office', future: 'Up next', past: 'Past holders' };

/** The terms of `office` that have `status`. Past ones list the latest first. */
export function OfficeTerms({ office, status, onOpen }) {
  const installations = office.installations.filter((other) => other.status === status);
  if (installations.length === 0 && status !== 'current') return null;
  if (status === 'past') installations.reverse();

  return (
    <Section title={SECTION_TITLES[status]}>
      <RowGroup>
        {installations.map((installation) => (
          <ListRow
            key={installation.id}
            leading={
              <Avatar
                name={installation.displayName}
                tone={status === 'current' ? 'accentContainer' : 'muted'}
              />
            }
            title={installation.displayName}
            subtitle={formatTerm(installation)}
            onPress={() => onOpen(installation)}
          />
        ))}
        {installations.length === 0 && (
          <ListRow icon="ribbon-outline" title="Vacant" subtitle="Install a member to fill it." />
        )}
      </RowGroup>
    </Section>
  );
}
