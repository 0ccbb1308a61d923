import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TextButton } from '@/components/ui/text-button';
import { DURATION_MS } from '@/constants/layout';
import { useConfirm } from '@/hooks/use-confirm';

import { KitProviders, renderComponent } from './render-component';

const OPTIONS = { title: 'Archive Amara?', message: 'History is kept.', confirmLabel: 'Archive' };

function requestConfirmations(count) {
  const { result } = renderHook(useConfirm, { wrapper: KitProviders });
  let answers;
  act(() => {
    answers = Array.from({ length: count }, () => result.current(OPTIONS));
  });
  return Promise.all(answers);
}

test.each([
  ['Archive', true],
  ['Cancel', false],
])('pressing %s closes the dialog and resolves to %s', async (name, expected) => {
  const answers = requestConfirmations(1);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await answers).toEqual([expected]);
  expect(screen.queryByText(OPTIONS.title)).toBeNull();
});

test("the system's back action cancels", async () => {
  const answers = requestConfirmations(1);
  const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';

  fireEvent(screen.getByText(OPTIONS.title), eventName);

  expect(await answers).toEqual([false]);
});

test('only the later of two overlapping requests is confirmed', async () => {
  const answers = requestConfirmations(2);

  fireEvent.press(screen.getByRole('button', { name: 'Archive' }));

  expect(await answers).toEqual([false, true]);
});

test('a dialog is cancelled when the component that asked unmounts', async () => {
  let answer;
  function Asker() {
    const confirm = useConfirm();
    return <TextButton label="Ask" onPress={() => (answer = confirm(OPTIONS))} />;
  }
  renderComponent(<Asker />);
  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));

  screen.rerender(<></>);

  expect(await answer).toBe(false);
  expect(screen.queryByText(OPTIONS.title)).toBeNull();
});

describe('a destructive dialog', () => {
  function pressConfirmButtonAfter(delayMs) {
    const { result } = renderHook(useConfirm, { wrapper: KitProviders });
    act(() => void result.current({ ...OPTIONS, isDestructive: true }));
    act(() => jest.advanceTimersByTime(delayMs));
    fireEvent.press(screen.getByText('Archive', { includeHiddenElements: true }));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('ignores the second tap of a double tap', () => {
    pressConfirmButtonAfter(DURATION_MS.doubleTap - 1);

    expect(screen.getByText(OPTIONS.title)).toBeOnTheScreen();
  });

  test('accepts a later tap', () => {
    pressConfirmButtonAfter(DURATION_MS.doubleTap);

    expect(screen.queryByText(OPTIONS.title)).toBeNull();
  });
});

describe('the scrim', () => {
  function pressScrimAfter(delayMs) {
    void requestConfirmations(1);
    act(() => jest.advanceTimersByTime(delayMs));
    fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('ignores the second tap of the double tap that opened it', () => {
    pressScrimAfter(DURATION_MS.doubleTap - 1);

    expect(screen.getByText(OPTIONS.title)).toBeOnTheScreen();
  });

  test('cancels on a later tap', () => {
    pressScrimAfter(DURATION_MS.doubleTap);

    expect(screen.queryByText(OPTIONS.title)).toBeNull();
  });
});
