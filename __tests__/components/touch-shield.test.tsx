import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useContext, useState } from 'react';

import { ThemedNavigationContainer } from '@/app/navigation/themed-navigation-container';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { TextButton } from '@/components/ui/text-button';
import { DURATION_MS } from '@/constants/layout';
import { BlockTouchesContext, TouchShieldProvider } from '@/contexts/touch-shield-context';
import { useConfirm } from '@/hooks/use-confirm';

import { renderComponent } from './render-component';

function SaveButton() {
  return <TextButton label="Save" onPress={useContext(BlockTouchesContext)} />;
}

function renderShielded(element) {
  renderComponent(<TouchShieldProvider>{element}</TouchShieldProvider>);
}

const queryShield = () => screen.queryByTestId('touch-shield');
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the shield lasts for the double-tap interval after blockTouches', () => {
  renderShielded(<SaveButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  advanceTime(DURATION_MS.doubleTap - 1);
  expect(queryShield()).toBeOnTheScreen();
  advanceTime(1);
  expect(queryShield()).toBeNull();
});

test('a navigation raises the shield', () => {
  const Stack = createStackNavigator();
  const ListScreen = ({ navigation }) => (
    <TextButton label="Open" onPress={() => navigation.push('List')} />
  );
  renderShielded(
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List" component={ListScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(queryShield()).toBeOnTheScreen();
});

test('a closing sheet raises the shield', () => {
  function NoteSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      isOpen && (
        <ModalSheet title="Note" onClose={() => setIsOpen(false)}>
          {null}
        </ModalSheet>
      )
    );
  }
  renderShielded(<NoteSheet />);
  advanceTime(DURATION_MS.doubleTap);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(queryShield()).toBeOnTheScreen();
});

test('a sheet opens under a shield', () => {
  renderComponent(
    <ModalSheet title="Note" onClose={jest.fn()}>
      {null}
    </ModalSheet>,
  );

  expect(queryShield()).toBeOnTheScreen();
});

test('a dialog opens under a shield', () => {
  function PromoteButton() {
    const confirm = useConfirm();
    const options = { title: 'Promote Amara?', message: 'She moves up.', confirmLabel: 'Yes' };
    return <TextButton label="Promote" onPress={() => confirm(options)} />;
  }
  renderComponent(<PromoteButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Promote' }));

  expect(queryShield()).toBeOnTheScreen();
});
