import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';

export function ExportHelp() {
  return (
    <Section title="Where to get the file">
      <RowGroup>
        <ListRow
          title="Google Calendar"
          subtitle="On a computer: Settings, Import & export, Export. Unzip the download."
        />
        <ListRow title="Apple Calendar" subtitle="On a Mac: File, Export." />
        <ListRow
          title="Outlook"
          subtitle="On a computer: File, Save Calendar, with full details."
        />
      </RowGroup>
      <Text variant="caption" color="text-muted" className="px-1">
        Then email it to yourself, and save it on this device.
      </Text>
    </Section>
  );
}
