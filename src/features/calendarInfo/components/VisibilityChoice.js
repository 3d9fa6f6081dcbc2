import { useController } from 'react-hook-form';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Section } from '../../../components/ui/Section';
import { INFO_FIELDS, VISIBILITIES } from '../infoFields';

export function VisibilityChoice({ control }) {
  const { value, onChange } = useController({ control, name: 'visibility' }).field;
  return (
    <Section title={INFO_FIELDS.visibility.label}>
      <RowGroup role="radiogroup" aria-label={INFO_FIELDS.visibility.label}>
        {Object.entries(VISIBILITIES).map(([visibility, { label, description }]) => (
          <ChoiceRow
            key={visibility}
            title={label}
            subtitle={description}
            isSelected={visibility === value}
            onPress={() => onChange(visibility)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
