import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useDismissUndoOnPush } from '@/app/navigation/use-dismiss-undo-on-push';
import { Footer } from '@/components/ui/footer';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { TextButton } from '@/components/ui/text-button';
import { DURATION_MS, SPACING } from '@/constants/layout';
import { useToast, useToastActionCleanup } from '@/hooks/use-toast';

import { KitProviders, renderComponent } from './render-component';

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

describe('a toast with an action', () => {
  async function showForDefaultDuration({ isScreenReaderEnabled }) {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isScreenReaderEnabled);
    renderComponent(<ToastButton message="Saved" action={{ label: 'Undo', onPress: jest.fn() }} />);
    pressButton('Show');
    await act(() => jest.advanceTimersByTimeAsync(DURATION_MS.longToast));
  }

  test('disappears after its duration', async () => {
    await showForDefaultDuration({ isScreenReaderEnabled: false });

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('stays longer with a screen reader', async () => {
    await showForDefaultDuration({ isScreenReaderEnabled: true });

    advanceTime(DURATION_MS.screenReaderToastExtension - 1);

    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });
});

describe("a toast's position", () => {
  test('is at the bottom of a screen without a footer', () => {
    renderComponent(<ToastButton message="Saved" />);

    pressButton('Show');

    expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: SPACING.sm });
  });

  test('is above the footer', () => {
    renderComponent(
      <Footer>
        <ToastButton message="Saved" />
      </Footer>,
    );
    fireEvent(screen.getByText('Show'), 'layout', { nativeEvent: { layout: { height: 150 } } });

    pressButton('Show');

    expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 150 + SPACING.sm });
  });
});

describe('navigation', () => {
  const createState = (routeCount) => ({ routes: Array(routeCount).fill({ name: 'Screen' }) });

  function navigateWithUndoToast({ fromRouteCount, toRouteCount }) {
    const { result } = renderHook(
      () => ({
        showToast: useToast(),
        onStateChange: useDismissUndoOnPush(createState(fromRouteCount)),
      }),
      { wrapper: KitProviders },
    );
    const action = { label: 'Undo', onPress: jest.fn() };
    act(() => result.current.showToast({ message: 'Saved', action }));
    act(() => result.current.onStateChange(createState(toRouteCount)));
  }

  test('a push dismisses Undo', () => {
    navigateWithUndoToast({ fromRouteCount: 2, toRouteCount: 3 });

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a pop keeps Undo', () => {
    navigateWithUndoToast({ fromRouteCount: 3, toRouteCount: 2 });

    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });
});
