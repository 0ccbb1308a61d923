import { screen, userEvent } from '@testing-library/react-native';

import { RankTrail } from '@/components/art/rank-trail';
import { ActionMenu } from '@/components/ui/action-menu';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { PixelButton } from '@/components/ui/pixel-button';
import { ProgressStatePicker } from '@/components/ui/progress-state-picker';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StateCheckBox } from '@/components/ui/state-check-box';
import { SwipeList } from '@/components/ui/swipe-list';
import { TONES } from '@/constants/theme';

import { renderComponent } from './render-component';

const callback = jest.fn();
beforeEach(() => callback.mockClear());

test.each([
  ['an enabled', {}, 1],
  ['a disabled', { isDisabled: true }, 0],
  ['a busy', { isBusy: true }, 0],
])('%s button with %j reports %i presses', async (_, props, expectedCount) => {
  renderComponent(<PixelButton label="Save" onPress={callback} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(callback).toHaveBeenCalledTimes(expectedCount);
});

test('muted text on a pastel card stays dark in the dark theme', () => {
  renderComponent(
    <Card tone="yellow">
      <AppText color="textMuted">Ready</AppText>
    </Card>,
  );

  expect(screen.getByText('Ready')).toHaveStyle({ color: TONES.yellow.text });
});

test('a check box in progress is partially checked', () => {
  renderComponent(<StateCheckBox state="in_progress" label="Knots" onPress={callback} />);

  expect(screen.getByRole('checkbox', { name: 'Knots' })).toBePartiallyChecked();
});

test('a read-only check box is not a control', () => {
  renderComponent(<StateCheckBox state="done" />);

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a segmented control reports the pressed option', async () => {
  const options = [
    { value: 'name', label: 'Name' },
    { value: 'age', label: 'Age' },
  ];
  renderComponent(
    <SegmentedControl label="Sort by" options={options} value="name" onChange={callback} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Age', checked: false }));

  expect(callback).toHaveBeenCalledWith('age');
});

test('a disabled progress state cannot be chosen', async () => {
  renderComponent(
    <ProgressStatePicker value="done" disabledStates={['not_started']} onChange={callback} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Not started' }));

  expect(callback).not.toHaveBeenCalled();
});

test('the clear button empties a search', async () => {
  renderComponent(<SearchField value="ama" onChangeText={callback} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(callback).toHaveBeenCalledWith('');
});

test('an action menu closes before it runs the chosen action', async () => {
  const actions = [{ label: 'Rename', onPress: () => callback('rename') }];
  renderComponent(<ActionMenu title="Rank" actions={actions} onClose={() => callback('close')} />);

  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(callback.mock.calls).toEqual([['close'], ['rename']]);
});

test('a swipe list runs the action of the row that has one', async () => {
  const action = { label: 'Discard', icon: 'delete', tone: 'red' };
  renderComponent(
    <SwipeList
      sections={[{ key: 'today', title: 'Today', data: ['synced', 'failed'] }]}
      getKey={(item) => item}
      renderRow={(item) => <AppText>{item}</AppText>}
      getAction={(item) => item === 'failed' && { ...action, onPress: () => callback(item) }}
    />,
  );

  await userEvent.press(screen.getByText('Discard', { includeHiddenElements: true }));

  expect(callback).toHaveBeenCalledWith('failed');
});

test('the rank trail reports the pressed stage', async () => {
  const stages = [
    { id: 'first', name: 'Newcomer', status: 'passed' },
    { id: 'second', name: 'Pathfinder', status: 'current' },
  ];
  renderComponent(<RankTrail stages={stages} selectedStageId="second" onSelectStage={callback} />);

  await userEvent.press(screen.getByRole('tab', { name: 'Newcomer, passed', selected: false }));

  expect(callback).toHaveBeenCalledWith('first');
});
