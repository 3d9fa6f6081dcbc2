import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/context';
import { ApiError } from '../../api/errors';
import { useApi } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { MAX_POSTER_BYTE_COUNT } from '../../lib/posterLimits';
import { uploadPoster } from './api';

/** Uploads one picked file at a time, and calls `onUploaded(posterUrl)`. */
export function usePosterUpload(calendarId, onUploaded) {
  const api = useApi();
  const { fileUploader } = useAdapters();
  const { reportSuccess, reportFailure } = useFeedback();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(pickedFile) {
      if (pickedFile.size > MAX_POSTER_BYTE_COUNT) {
        const message = `File has ${pickedFile.size} bytes; the limit is ${MAX_POSTER_BYTE_COUNT}`;
        throw new ApiError(413, { code: 'PAYLOAD_TOO_LARGE', message });
      }
      const options = { onProgress: setProgress, signal: controllerRef.current.signal };
      return uploadPoster(api, calendarId, (request) =>
        fileUploader.sendFile(request, pickedFile, options),
      );
    },
  });

  function startUpload(pickedFile) {
    controllerRef.current = new AbortController();
    setProgress(0);
    mutation.mutate(pickedFile, {
      onSuccess({ posterUrl }) {
        reportSuccess('Poster added');
        onUploaded(posterUrl);
      },
      // The field, which gives the cause, may be scrolled out of view by now.
      onError: () => reportFailure('The poster wasn’t added.'),
    });
  }

  function resetUpload() {
    mutation.reset();
    controllerRef.current?.abort();
  }

  return {
    isUploading: mutation.isPending,
    progress,
    error: mutation.error,
    startUpload,
    retryUpload: () => startUpload(mutation.variables),
    resetUpload,
  };
}
