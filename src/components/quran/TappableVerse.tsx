import type { ReactElement } from 'react';

import { VerseWords, type VerseWordsProps } from './VerseWords';

export interface TappableVerseProps extends Omit<VerseWordsProps, 'isHighlighted'> {
  selectedPosition: number | null;
  onWordPress: NonNullable<VerseWordsProps['onWordPress']>;
}

export function TappableVerse({
  selectedPosition,
  ...wordProps
}: TappableVerseProps): ReactElement {
  return <VerseWords {...wordProps} isHighlighted={position => position === selectedPosition} />;
}
