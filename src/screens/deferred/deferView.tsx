import { createContext, useContext, type ComponentType } from 'react';
import type * as views from './views';

export type DeferredViews = typeof views;

/** Null until the views have loaded, which starts after the first frame. */
export const DeferredViewsContext = createContext<DeferredViews | null>(null);

/**
 * Returns a component that renders the selected view once it has loaded. `React.lazy` would
 * suspend on each view's first render even then, and show a blank frame.
 */
export function deferView<Props extends object>(
  selectView: (deferredViews: DeferredViews) => ComponentType<Props>,
) {
  return function DeferredView(props: Props) {
    const deferredViews = useContext(DeferredViewsContext);
    const LoadedView = deferredViews && selectView(deferredViews);
    return LoadedView && <LoadedView {...props} />;
  };
}
