import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { Sheet } from '../../../components/ui/Sheet';
import { ConflictReview } from './ConflictReview';

/**
 * The save button and the conflict sheet of a `form` from useVersionedForm. `fields` maps each
 * field's name to `{ label, formatValue? }`.
 */
export function VersionedFormFooter({ form, fields }) {
  const isOffline = useIsOffline();
  return (
    <>
      <FieldError message={form.errorMessage} />
      <Button
        label="Save"
        isDisabled={isOffline || !form.isDirty}
        isLoading={form.isSaving}
        onPress={form.saveForm}
      />
      <Sheet
        title="Someone else saved first"
        subtitle="Here is what they changed."
        isOpen={form.conflict !== null}
        onClose={form.dismissConflict}
      >
        {form.conflict && (
          <ConflictReview
            conflict={form.conflict}
            fields={fields}
            onResolve={form.resolveConflict}
          />
        )}
      </Sheet>
    </>
  );
}
