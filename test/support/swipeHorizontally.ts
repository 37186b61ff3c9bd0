import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { fireAppEvent, runAction } from './renderApp';

function findPanGesture(element) {
  const isPanDetector =
    element.type === GestureDetector && element.props.gesture.handlerName === 'PanGestureHandler';
  return isPanDetector ? element.props.gesture : findPanGesture(element.parent);
}

/** Sends the events of a drag to the nearest pan gesture around `element`. */
export async function swipeHorizontally(element, translationX) {
  await fireAppEvent(element, 'layout', { nativeEvent: { layout: { width: 335 } } });
  await runAction(() =>
    fireGestureHandler(findPanGesture(element), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await runAction(() => jest.advanceTimersByTime(1000));
}
