import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card, RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { TextField } from '../../../components/ui/TextField';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import { PosterImage } from '../../occurrences/components/PosterImage';
import { usePosterRetention } from '../api';
import { MISSING_POSTER_MESSAGE } from '../messages';
import { usePosterUpload } from '../usePosterUpload';
import { PosterSourceSheet } from './PosterSourceSheet';
import { UploadError, UploadProgress } from './UploadStatus';

function PosterPreview({ posterUrl, onChoose, onRemove }) {
  if (!posterUrl) {
    return (
      <RowGroup>
        <ListRow
          icon="image-outline"
          title="Add a poster"
          subtitle="From your camera, photos or files"
          onPress={onChoose}
        />
      </RowGroup>
    );
  }

  const buttonProps = { size: 'medium', tone: 'muted', className: 'grow' };
  return (
    <Card>
      <View className="rounded-field bg-background p-3">
        <View accessible role="img" aria-label="Poster preview" className="h-48">
          <PosterImage posterUrl={posterUrl} contentFit="contain" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          label="Replace"
          accessibilityLabel="Replace poster"
          icon="swap-horizontal"
          onPress={onChoose}
          {...buttonProps}
        />
        <Button
          label="Remove"
          accessibilityLabel="Remove poster"
          icon="trash-outline"
          onPress={onRemove}
          {...buttonProps}
        />
      </View>
    </Card>
  );
}

/** A controlled field. `onChange` receives the changed ones of `posterUrl` and `posterDescription`. */
export function PosterField({
  calendarId,
  posterUrl,
  posterDescription,
  error,
  descriptionError,
  onChange,
  onUploadingChange,
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = usePosterUpload(calendarId, (uploadedUrl) => onChange({ posterUrl: uploadedUrl }));
  const isMissing = usePosterRetention(posterUrl).error?.status === 404;

  const reportUploading = useEffectEvent((isUploading) => onUploadingChange(isUploading));
  useEffect(() => {
    if (!upload.isUploading) return undefined;
    reportUploading(true);
    return () => reportUploading(false);
  }, [upload.isUploading]);

  function uploadFile(pickedFile) {
    setIsSheetOpen(false);
    upload.startUpload(pickedFile);
  }

  function removePoster() {
    upload.resetUpload();
    onChange({ posterUrl: null, posterDescription: '' });
  }

  return (
    <View className="gap-3">
      {upload.isUploading ? (
        <UploadProgress progress={upload.progress} onCancel={upload.resetUpload} />
      ) : (
        <PosterPreview
          posterUrl={posterUrl}
          onChoose={() => setIsSheetOpen(true)}
          onRemove={removePoster}
        />
      )}
      {upload.error ? (
        <UploadError error={upload.error} onRetry={upload.retryUpload} />
      ) : (
        <FieldError message={isMissing ? MISSING_POSTER_MESSAGE : error} />
      )}
      {Boolean(posterUrl) && (
        <TextField
          multiline
          label="Poster description"
          hint="Read aloud to people who use a screen reader."
          placeholder="What the poster shows and says"
          value={posterDescription}
          error={descriptionError}
          characterLimit={MAX_NOTE_LENGTH}
          onChangeText={(text) => onChange({ posterDescription: text })}
        />
      )}
      <PosterSourceSheet
        title={posterUrl ? 'Replace the poster' : 'Add a poster'}
        isOpen={isSheetOpen}
        onPick={uploadFile}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
