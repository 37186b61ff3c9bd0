import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from './AppText';

/** From this window height on, there is room for a larger figure. */
const TALL_SCREEN_HEIGHT = 830;

/** A figure that is read at arm's length. It fills its row, so it ignores the system font size. */
export function MainReadout({ text }: { text: string }): ReactElement {
  const isTall = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  return (
    <AppText variant={isTall ? 'largeReadout' : 'readout'} isCentered allowFontScaling={false}>
      {text}
    </AppText>
  );
}
