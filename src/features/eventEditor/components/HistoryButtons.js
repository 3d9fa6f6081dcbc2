import { useStore } from 'zustand';
import { useAdapters } from '../../../adapters/context';
import { IconButton } from '../../../components/ui/IconButton';

export function HistoryButtons({ store, isDisabled }) {
  const { screenReader } = useAdapters();
  const canUndo = useStore(store.temporal, ({ pastStates }) => pastStates.length > 0);
  const canRedo = useStore(store.temporal, ({ futureStates }) => futureStates.length > 0);
  const { undo, redo } = store.temporal.getState();

  function stepHistory(applyStep, announcement) {
    applyStep();
    store.setState({ errors: {} });
    screenReader.announceMessage(announcement);
  }

  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        isDisabled={isDisabled || !canUndo}
        onPress={() => stepHistory(undo, 'Change undone')}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        isDisabled={isDisabled || !canRedo}
        onPress={() => stepHistory(redo, 'Change redone')}
      />
    </>
  );
}
