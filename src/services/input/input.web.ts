import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';
import type { Input } from './types';

function listen<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): () => void {
  addEventListener(type, listener);
  return () => removeEventListener(type, listener);
}

export const input: Input = {
  decorative: { 'aria-hidden': true, inert: true } as ViewProps,

  // The community slider ignores keys and reports no value in a browser.
  slider: ({ min, max, step }, value, set) => ({
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    onKeyDown(event: KeyboardEvent) {
      const targets: Record<string, number | undefined> = {
        ArrowRight: value + step,
        ArrowUp: value + step,
        ArrowLeft: value - step,
        ArrowDown: value - step,
        Home: min,
        End: max,
      };
      const target = targets[event.key];
      if (target !== undefined) {
        event.preventDefault();
        set(target);
      }
    },
  }),

  onEscape: listener =>
    listen('keydown', ({ key }) => key === 'Escape' && listener()),
  guardUnload: () => listen('beforeunload', event => event.preventDefault()),
};
