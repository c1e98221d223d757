import {
  startTransition,
  useEffect,
  useState,
  type FunctionComponent,
  type ReactNode,
} from 'react';

/**
 * A component whose code is fetched when it is first shown. Unlike `React.lazy` it appears as soon
 * as it has arrived, where Suspense holds it back for 300 ms, and a failed fetch is tried again.
 */
export function onDemand<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>,
  fallback: ReactNode = null,
) {
  let loaded: FunctionComponent<Props> | undefined;

  return function OnDemand(props: Props) {
    const [state, setState] = useState<{ Content?: FunctionComponent<Props>; failure?: Error }>({
      Content: loaded,
    });
    const { Content, failure } = state;
    useEffect(() => {
      if (Content) return;
      load().then(
        (component) => {
          loaded = component;
          startTransition(() => setState({ Content: component }));
        },
        (error: Error) => setState({ failure: error }),
      );
    }, [Content]);

    if (failure) throw failure;
    return Content ? <Content {...props} /> : fallback;
  };
}
