import type { ComponentProps } from 'react';

import { QueryPlaceholder } from './query-states';
import { Screen } from './screen';
import { ScreenScrollView } from './screen-scroll-view';

/** A detail screen whose record has not loaded: its loading, error or offline state. */
export function PlaceholderScreen({
  title,
  ...placeholderProps
}: { title: string } & ComponentProps<typeof QueryPlaceholder>) {
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <QueryPlaceholder {...placeholderProps} />
      </ScreenScrollView>
    </Screen>
  );
}
