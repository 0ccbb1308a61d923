import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TextButton } from '@/components/ui/text-button';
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

test('pressing the scrim cancels', async () => {
  const answers = requestConfirmations(1);

  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

  expect(await answers).toEqual([false]);
});
