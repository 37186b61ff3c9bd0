import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { useScreenHeightClass } from './useScreenHeightClass';

/** A figure that is read at arm's length. It fills its row, so it ignores the system font size. */
export function MainReadout({ text }: { text: string }): ReactElement {
  const isTall = useScreenHeightClass() === 'tall';
  return (
    <AppText variant={isTall ? 'largeReadout' : 'readout'} isCentered allowFontScaling={false}>
      {text}
    </AppText>
  );
}
