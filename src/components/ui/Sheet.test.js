import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { pressHardwareBack } from '../../../dev/testing/backButton';
import { AdaptersContext } from '../../adapters/context';
import { Button } from './Button';
import { ConfirmDialogHost } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';
import { useSheetCloseGuard } from './useSheetCloseGuard';

const onClose = jest.fn();
const focusElement = jest.fn();
const adapters = { screenReader: { focusElement } };

function Form({ isDirty }) {
  useSheetCloseGuard(isDirty);
  return null;
}

function SheetScreen({ isOpen = true, topInset = 47, ...sheetProps }) {
  return (
    <SafeAreaInsetsContext value={{ top: topInset, bottom: 0, left: 0, right: 0 }}>
      <AdaptersContext value={adapters}>
        <ConfirmDialogHost>
          <SheetHost>
            <Text>Screen content</Text>
            <Button label="Rename" />
            <Sheet title="Rename office" isOpen={isOpen} onClose={onClose} {...sheetProps} />
          </SheetHost>
        </ConfirmDialogHost>
      </AdaptersContext>
    </SafeAreaInsetsContext>
  );
}

function renderDirtySheet() {
  render(
    <SheetScreen>
      <Form isDirty />
    </SheetScreen>,
  );
}

const getModalProps = () => screen.UNSAFE_getByType(BottomSheetModal).props;

const pressButton = (name) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => jest.clearAllMocks());

test('an open sheet hides the screen from screen readers', () => {
  render(<SheetScreen />);

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('the end of the opening animation moves the screen reader to the title', () => {
  render(<SheetScreen />);

  getModalProps().onChange(0);

  expect(focusElement.mock.lastCall[0].props.children).toEqual(['Rename office']);
});

test('closing returns the screen reader to the control that opened the sheet', async () => {
  render(<SheetScreen isOpen={false} />);
  await pressButton('Rename');
  screen.rerender(<SheetScreen />);

  await pressButton('Close');
  screen.rerender(<SheetScreen isOpen={false} />);

  expect(focusElement.mock.lastCall[0].props.accessibilityLabel).toBe('Rename');
});

test('the back action closes the sheet', async () => {
  render(<SheetScreen />);

  await pressHardwareBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dismissal by gesture calls onClose', () => {
  render(<SheetScreen />);

  getModalProps().onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the end of the closing animation does not call onClose', () => {
  render(<SheetScreen />);
  screen.rerender(<SheetScreen isOpen={false} />);

  getModalProps().onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});

test('a closed sheet does not render the library’s modal again', () => {
  render(<SheetScreen />);
  const openProps = getModalProps();

  screen.rerender(<SheetScreen isOpen={false} title="Add an office" />);

  expect(getModalProps()).toBe(openProps);
});

test('a rotation keeps the topInset of an open sheet', () => {
  render(<SheetScreen topInset={47} />);

  screen.rerender(<SheetScreen topInset={0} />);

  expect(getModalProps().topInset).toBe(47);
});

test('a sheet that opens after a rotation has the new topInset', () => {
  render(<SheetScreen topInset={47} />);
  screen.rerender(<SheetScreen topInset={0} isOpen={false} />);

  screen.rerender(<SheetScreen topInset={0} />);

  expect(getModalProps().topInset).toBe(0);
});

describe('with unsaved changes', () => {
  test('Close closes the sheet once the changes are discarded', async () => {
    renderDirtySheet();

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the back action leaves the sheet open if the user keeps editing', async () => {
    renderDirtySheet();

    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(onClose).not.toHaveBeenCalled();
  });

  test('dragging down is disabled', () => {
    renderDirtySheet();

    expect(getModalProps().enablePanDownToClose).toBe(false);
  });

  test('a press on the backdrop is ignored', () => {
    renderDirtySheet();

    const backdrop = getModalProps().backdropComponent({});

    expect(backdrop.props.pressBehavior).toBe('none');
  });

  test('clearing one of two forms keeps the guard of the other', async () => {
    const renderForms = (isSecondDirty) => (
      <SheetScreen>
        <Form isDirty />
        <Form isDirty={isSecondDirty} />
      </SheetScreen>
    );
    render(renderForms(true));
    screen.rerender(renderForms(false));

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
