import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useIsScrolledToEnd } from '../../src/screens/messages/useIsScrolledToEnd';

const CONTENT_HEIGHT = 600;

/** Renders the hook for a 200-point viewport that is scrolled to `offset`. */
function renderScrolledTo(offset: number) {
  const { result } = renderHook(useIsScrolledToEnd);
  const nativeEvent = {
    contentOffset: { y: offset },
    contentSize: { height: CONTENT_HEIGHT },
    layoutMeasurement: { height: 200 },
  };
  act(() =>
    result.current.scrollProps.onScroll({ nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>),
  );
  return result;
}

test('scrolling up leaves the end', () => {
  expect(renderScrolledTo(0).current.isAtEnd).toBe(false);
});

test('a viewport that grows to show the end is at the end', () => {
  const result = renderScrolledTo(0);
  const event = { nativeEvent: { layout: { height: CONTENT_HEIGHT } } } as LayoutChangeEvent;

  act(() => result.current.scrollProps.onLayout(event));

  expect(result.current.isAtEnd).toBe(true);
});

test('a long new message does not leave the end', () => {
  const result = renderScrolledTo(400);

  act(() => result.current.scrollProps.onContentSizeChange(390, CONTENT_HEIGHT * 2));

  expect(result.current.isAtEnd).toBe(true);
});
