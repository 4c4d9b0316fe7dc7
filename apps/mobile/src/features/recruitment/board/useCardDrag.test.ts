import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useCardDrag } from './useCardDrag';

const rightEdgeX = Dimensions.get('window').width - 10;
const candidate = { id: 'a', stage: 'offered' };

function dragTo(event) {
  const scroll = { getStageAt: () => 'hired', scrollByColumns: jest.fn() };
  const { handlers } = renderHook(() => useCardDrag(scroll, jest.fn())).result.current;
  act(() => {
    handlers.startDrag(candidate, event);
    handlers.updateDrag(event);
  });
  return { handlers, scrollByColumns: scroll.scrollByColumns };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['at the right edge', { absoluteX: rightEdgeX, translationX: 100 }, [1, 1]],
  ['at the left edge', { absoluteX: 10, translationX: -100 }, [-1, -1]],
  ['between the edges', { absoluteX: 150, translationX: 100 }, []],
  ['leaving the edge where it started', { absoluteX: 30, translationX: 5 }, []],
])('scrolls by the expected steps while a card is held %s', (_, event, expectedSteps) => {
  const { scrollByColumns } = dragTo(event);

  jest.advanceTimersByTime(1200);

  expect(scrollByColumns.mock.calls.flat()).toEqual(expectedSteps);
});

it('stops scrolling when the drag ends', () => {
  const event = { absoluteX: rightEdgeX, translationX: 100 };
  const { handlers, scrollByColumns } = dragTo(event);

  act(() => handlers.endDrag(candidate, event, true));
  jest.advanceTimersByTime(1200);

  expect(scrollByColumns).not.toHaveBeenCalled();
});
