import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ZoomView } from './ZoomView';

/** The view is 400 × 600, with its center at (200, 300). */
async function renderZoomView() {
  render(<ZoomView>{null}</ZoomView>);
  const layout = { width: 400, height: 600 };
  fireEvent(screen.getByTestId('zoom-content'), 'layout', { nativeEvent: { layout } });
  await screen.findByTestId('zoom-content');
}

function tapTwice(point) {
  fireGestureHandler(getByGestureTestId('zoom-double-tap'), [{ ...point, state: State.ACTIVE }]);
}

function waitForTransform({ translateX, translateY, scale }) {
  const transform = [{ translateX }, { translateY }, { scale }];
  return waitFor(() =>
    expect(screen.getByTestId('zoom-content')).toHaveAnimatedStyle({ transform }),
  );
}

it('keeps the tapped point in place when a double tap enlarges the content', async () => {
  await renderZoomView();

  tapTwice({ x: 100, y: 500 });

  await waitForTransform({
    translateX: (200 - 100) * 1.5,
    translateY: (300 - 500) * 1.5,
    scale: 2.5,
  });
});

it('centers the content again on a second double tap elsewhere', async () => {
  await renderZoomView();
  tapTwice({ x: 0, y: 0 });
  await waitForTransform({ translateX: 300, translateY: 450, scale: 2.5 });

  tapTwice({ x: 400, y: 600 });

  await waitForTransform({ translateX: 0, translateY: 0, scale: 1 });
});
