import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ConfettiBurst } from '@/components/art/confetti-burst';

import { renderComponent } from './render-component';

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, %i confetti bursts render', async (isReduced, expectedCount) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);

  renderComponent(<ConfettiBurst />);
  await act(() => AccessibilityInfo.isReduceMotionEnabled());

  const bursts = screen.queryAllByTestId('confetti', { includeHiddenElements: true });
  expect(bursts).toHaveLength(expectedCount);
});
