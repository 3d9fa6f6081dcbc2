import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useColors } from '../../../theme/useColors';
import { useShareReport } from '../api';
import { formatRange } from '../ranges';

const REPORTS = {
  hours: { icon: 'heart-outline', title: 'Service hours', subtitle: 'Every entry, as a CSV file' },
  attendance: {
    icon: 'people-outline',
    title: 'Attendance',
    subtitle: 'Who came to what, as a CSV file',
  },
};

function ReportList({ calendarId, range }) {
  const colors = useColors();
  const { mutate, isPending, variables, error } = useShareReport(calendarId, range);

  return (
    <>
      <RowGroup>
        {Object.entries(REPORTS).map(([report, rowProps]) => (
          <ListRow
            key={report}
            {...rowProps}
            isDisabled={isPending}
            trailing={
              isPending && variables === report ? (
                <ActivityIndicator aria-hidden color={colors.text} />
              ) : (
                <Icon name="share-outline" />
              )
            }
            onPress={() => mutate(report)}
          />
        ))}
      </RowGroup>
      <FieldError message={error && getErrorMessage(error)} />
    </>
  );
}

export function ExportButton({ calendarId, range }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Export"
        icon="share-outline"
        tone="surface"
        size="medium"
        isDisabled={useIsOffline()}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Export a spreadsheet"
        subtitle={formatRange(range)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ReportList calendarId={calendarId} range={range} />
      </Sheet>
    </>
  );
}
