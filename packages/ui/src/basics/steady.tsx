import {isEqual} from 'es-toolkit';
import {
  memo,
  useInsertionEffect,
  useState,
  type FunctionComponent,
  type ReactElement,
} from 'react';

type AnyProps = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

const STYLE = /style$/i;
const HANDLER = /^on[A-Z]/;

/** Styles are written in place, so they count by what they hold. */
function isSame(before: AnyProps, after: AnyProps): boolean {
  const names = Object.keys(after);
  return (
    names.length === Object.keys(before).length &&
    names.every(
      name =>
        name in before &&
        (before[name] === after[name] ||
          (STYLE.test(name) && isEqual(before[name], after[name]))),
    )
  );
}

/** A component that is drawn again only when it would look different. */
export const steady = <Props extends object>(
  Component: FunctionComponent<Props>,
): FunctionComponent<Props> =>
  memo(Component, isSame as (before: object, after: object) => boolean);

/**
 * One function for a component's lifetime, which calls the handler of its latest render.
 * React 19.2's `useEffectEvent` keeps the first one in a memoised component.
 */
export function useSteadyHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const [latest] = useState(() => ({
    handler,
    call: (...args: Args): Result => latest.handler(...args),
  }));
  useInsertionEffect(() => void (latest.handler = handler));
  return latest.call;
}

/** As `steady`, for a control whose `on…` handlers are new in every render. */
export function steadyControl<Props extends object>(
  Control: FunctionComponent<Props>,
): (props: Props) => ReactElement {
  const Steady = steady(Control);
  return function SteadyControl(props) {
    const call = useSteadyHandler((name: string, args: unknown[]) =>
      ((props as AnyProps)[name] as Handler | undefined)?.(...args),
    );
    const [handlers] = useState<Record<string, Handler>>({});
    const given = {...props} as AnyProps;
    for (const name in given)
      if (typeof given[name] === 'function' && HANDLER.test(name))
        given[name] = handlers[name] ??= (...args) => call(name, args);
    return <Steady {...(given as Props)} />;
  };
}
