import { router } from 'expo-router';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';

export function AboutSection() {
  return (
    <Section title="Help">
      <RowGroup>
        <ListRow
          title="About Trestle"
          subtitle="Support, terms and privacy"
          onPress={() => router.push('/about')}
        />
      </RowGroup>
    </Section>
  );
}
