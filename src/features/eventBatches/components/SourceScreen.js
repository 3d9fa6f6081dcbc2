import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { TopBar } from '../../../components/ui/TopBar';
import { formatCount } from '../../../lib/text';
import { SOURCE_NAMES } from '../labels';
import { openReview } from '../links';
import { useStoredPreview } from '../reviewStore';
import { listNewDrafts } from '../useReview';

function UnfinishedReviewBanner({ batch }) {
  const preview = useStoredPreview(batch);
  const draftCount = preview ? listNewDrafts(preview).length : 0;
  if (draftCount === 0) return null;

  return (
    <Banner
      icon="document-text-outline"
      title={`${formatCount(draftCount, 'draft is', 'drafts are')} waiting for you`}
    >
      <Button
        label="Continue review"
        size="small"
        tone="inverse"
        onPress={() => openReview(batch)}
      />
    </Banner>
  );
}

/** The frame of the paste and import screens. `search` is the result of useFindEvents. */
export function SourceScreen({ calendar, batch, subtitle, search, canSubmit, onSubmit, children }) {
  return (
    <Screen
      topBar={<TopBar />}
      footer={
        <SubmitButton
          label="Find events"
          icon="sparkles"
          submission={search}
          isDisabled={!canSubmit}
          onPress={onSubmit}
        />
      }
    >
      <ScreenHeader
        overline={calendar.name}
        title={SOURCE_NAMES[batch.source]}
        subtitle={subtitle}
      />
      <OfflineBar message="You’re offline. Connect to find events." />
      <UnfinishedReviewBanner batch={batch} />
      {children}
    </Screen>
  );
}
