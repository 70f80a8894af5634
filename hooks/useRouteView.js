import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `[view, setView]` for a screen's segments. A `view` route parameter selects one of `views`
 * each time it arrives. The state is local, because setting a parameter re-renders every navigator.
 */
export function useRouteView(views) {
  const { params } = useRoute();
  const requestedView = views.includes(params?.view) ? params.view : null;
  const [view, setView] = useState(requestedView ?? views[0]);
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (requestedView) setView(requestedView);
  }
  return [view, setView];
}
