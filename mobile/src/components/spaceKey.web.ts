import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on Space. People expect it of checkboxes, radios and tabs too. */
export const pressOnSpace: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const { key, repeat, target, currentTarget: control } = event;
    if (key !== ' ' || target !== control || ['button', 'link'].includes(control.role ?? '')) return;
    event.preventDefault();
    if (!repeat) control.click();
  },
};
