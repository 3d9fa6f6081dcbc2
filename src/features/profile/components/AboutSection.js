import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useOpenServerPage } from '../../auth/components/LegalLinks';

function PageRow({ title, path }) {
  const openServerPage = useOpenServerPage();
  return (
    <ListRow
      role="link"
      title={title}
      trailing={<Icon name="open-outline" size={18} />}
      onPress={() => openServerPage(path)}
    />
  );
}

export function AboutSection() {
  return (
    <Section title="About">
      <RowGroup>
        <PageRow title="Terms of Use" path="/terms" />
        <PageRow title="Privacy Policy" path="/privacy" />
      </RowGroup>
      <Text variant="caption" color="text-muted" className="px-1 pb-2">
        Places from GeoNames (CC BY 4.0). Time zone boundaries © OpenStreetMap contributors.
      </Text>
    </Section>
  );
}
