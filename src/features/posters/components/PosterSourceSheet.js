import { useState } from 'react';
import { useAdapters } from '../../../adapters/context';
import { Banner } from '../../../components/ui/Banner';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { OpenSettingsButton } from '../../../components/ui/OpenSettingsButton';
import { Sheet } from '../../../components/ui/Sheet';
import { useFeedback } from '../../../components/ui/useFeedback';
import { PICKER_ERROR_MESSAGE } from '../messages';

function CameraDeniedBanner() {
  return (
    <Banner
      icon="camera-outline"
      title="Camera access is off"
      message="Allow it in Settings, or choose a photo or a file instead."
    >
      <OpenSettingsButton />
    </Banner>
  );
}

function SourceList({ onPick }) {
  const { posterPicker } = useAdapters();
  const { reportFailure } = useFeedback();
  const [status, setStatus] = useState('idle');

  async function openPicker(pickFile) {
    setStatus('picking');
    try {
      const pickedFile = await pickFile();
      setStatus('idle');
      if (pickedFile) onPick(pickedFile);
    } catch {
      setStatus('failed');
      reportFailure();
    }
  }

  async function openCamera() {
    const permission = await posterPicker.requestCameraPermission();
    if (permission === 'granted') await openPicker(posterPicker.takePhoto);
    else setStatus('cameraDenied');
  }

  const isDisabled = status === 'picking';
  return (
    <>
      <RowGroup>
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          isDisabled={isDisabled}
          onPress={openCamera}
        />
        <ListRow
          icon="images-outline"
          title="Choose a photo"
          isDisabled={isDisabled}
          onPress={() => openPicker(posterPicker.pickPhoto)}
        />
        <ListRow
          icon="document-outline"
          title="Choose a file"
          subtitle="For a PDF, we use the first page"
          isDisabled={isDisabled}
          onPress={() => openPicker(posterPicker.pickDocument)}
        />
      </RowGroup>
      {status === 'cameraDenied' && <CameraDeniedBanner />}
      {status === 'failed' && <FieldError message={PICKER_ERROR_MESSAGE} />}
    </>
  );
}

export function PosterSourceSheet({ onPick, ...sheetProps }) {
  return (
    <Sheet subtitle="JPEG, PNG or PDF, up to 10 MB" {...sheetProps}>
      <SourceList onPick={onPick} />
    </Sheet>
  );
}
