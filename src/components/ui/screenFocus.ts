import { createContext } from 'react';

/** Whether the enclosing `Screen` is the top one. The router's `useIsFocused` throws outside a navigator. */
export const ScreenFocusContext = createContext(true);
