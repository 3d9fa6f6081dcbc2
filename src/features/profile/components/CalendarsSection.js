import { router } from 'expo-router';
import { useState } from 'react';
import { getErrorMessage } from '../../../api/errors';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { useUpdateProfile } from '../../currentUser/api';
import { ZipCodeForm } from '../../places/components/ZipCodeForm';

function HomeZipCodeForm({ zipCode, onSaved }) {
  const update = useUpdateProfile();
  const removal = useUpdateProfile();
  return (
    <>
      <ZipCodeForm
        initialZipCode={zipCode}
        submitLabel="Save ZIP code"
        onSubmit={(place) => update.mutateAsync({ homeZipCode: place.zipCode }).then(onSaved)}
      />
      {Boolean(zipCode) && (
        <Button
          label="Remove ZIP code"
          tone="plain"
          isLoading={removal.isPending}
          onPress={() => removal.mutate({ homeZipCode: null }, { onSuccess: onSaved })}
        />
      )}
      <FieldError message={removal.error && getErrorMessage(removal.error)} />
    </>
  );
}

export function CalendarsSection({ profile }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const zipCode = profile.homeGeo?.zipCode;

  return (
    <Section title="Calendars">
      <RowGroup>
        <ListRow
          title="Home ZIP code"
          value={zipCode ?? 'Add'}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow title="Phone calendar" onPress={() => router.push('/phone-calendar')} />
      </RowGroup>
      <Sheet
        title="Home ZIP code"
        subtitle="Puts the nearest chapters first. Only you see it."
        isOpen={isSheetOpen}
        onClose={closeSheet}
      >
        <HomeZipCodeForm zipCode={zipCode} onSaved={closeSheet} />
      </Sheet>
    </Section>
  );
}
