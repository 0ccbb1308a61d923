import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ModalSheet } from '@/components/ui/modal-sheet';
import { TextButton } from '@/components/ui/text-button';
import { DURATION_MS } from '@/constants/layout';
import { useToast, useToastActionCleanup } from '@/hooks/use-toast';

import { renderComponent } from './render-component';

function ToastButton(options) {
  const showToast = useToast();
  return <TextButton label="Show" onPress={() => showToast(options)} />;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is announced to screen readers', () => {
  renderComponent(<ToastButton message="Announced" />);

  pressButton('Show');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Announced');
});

test('a toast disappears after its duration', () => {
  renderComponent(<ToastButton message="Saved" />);
  pressButton('Show');

  advanceTime(DURATION_MS.toast);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a replacing toast gets its full duration', () => {
  renderComponent(<ToastButton message="Saved" />);
  pressButton('Show');
  advanceTime(DURATION_MS.toast - 1);

  pressButton('Show');
  advanceTime(DURATION_MS.toast - 1);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the action runs and dismisses the toast', () => {
  const onPress = jest.fn();
  renderComponent(<ToastButton message="Saved" action={{ label: 'Undo', onPress }} />);
  pressButton('Show');

  pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast shows once while a modal sheet is open', () => {
  renderComponent(
    <ModalSheet title="Rename" onClose={jest.fn()}>
      <ToastButton message="Not saved" tone="error" />
    </ModalSheet>,
  );

  pressButton('Show');

  expect(screen.getAllByText('Not saved', { includeHiddenElements: true })).toHaveLength(1);
});

test('an offered action is withdrawn when its scope unmounts', () => {
  function Scope() {
    useToastActionCleanup();
    return <ToastButton message="Saved" action={{ label: 'Undo', onPress: jest.fn() }} />;
  }
  renderComponent(<Scope />);
  pressButton('Show');

  screen.rerender(<></>);

  expect(screen.queryByText('Undo')).toBeNull();
});
