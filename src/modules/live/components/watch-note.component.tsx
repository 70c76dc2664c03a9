import type { ReactElement } from 'react';

import { CardNotes } from '../../../shared/components';

/** The last row of a list of drivers. It explains a disabled Watch button. */
export function WatchNote(): ReactElement {
  return (
    <CardNotes
      notes={['You can watch once a driver taps Go Live on a trip.']}
    />
  );
}
