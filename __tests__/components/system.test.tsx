import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Switch } from 'react-native';

import { SystemAppearance } from '@/components/shell/system-appearance';
import { Banner } from '@/components/ui/banner';
import { SwitchRow } from '@/components/ui/switch-row';

import { renderComponent } from './render-component';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the native color scheme to %s', (preference, expected) => {
  const setColorScheme = jest.fn();

  renderComponent(
    <SystemAppearance preference={preference} setNativeColorScheme={setColorScheme} />,
  );

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('an error banner is announced to screen readers', () => {
  renderComponent(<Banner tone="error" title="Line 2" message="Too long" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Line 2. Too long');
});

test('a switch has the label that native screen readers use', () => {
  renderComponent(<SwitchRow title="Remind me" value onChange={jest.fn()} />);

  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Remind me');
});
