import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FormScrollView } from '@/components/ui/form-scroll-view';

const { getNativeScrollRef, scrollTo } = ScrollView.prototype;

function focusInput({ top, height }) {
  render(<FormScrollView testID="form" />);
  const target = { measureLayout: (_viewport, report) => report(0, top, 300, height) };
  fireEvent(screen.getByTestId('form'), 'focus', { target, stopPropagation: jest.fn() });
}

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  getNativeScrollRef.mockReturnValue({});
  scrollTo.mockClear();
});

test('an input that the keyboard would cover is scrolled into view', () => {
  focusInput({ top: 400, height: 88 });

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 220 });
});

test('an input taller than the viewport shows its label and first line', () => {
  focusInput({ top: 400, height: 500 });

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 368 });
});

test('an input above the keyboard causes no scroll', () => {
  focusInput({ top: 40, height: 50 });

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
