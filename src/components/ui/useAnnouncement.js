import { useEffect } from 'react';
import { useAdapters } from '../../adapters/context';

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message) {
  const { screenReader } = useAdapters();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
