import { render, userEvent } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { getTheme } from '@/constants/theme';

function LightTheme({ children }: PropsWithChildren) {
  return <ThemeProvider theme={getTheme(false, 'blue')}>{children}</ThemeProvider>;
}

/** Renders one design system component, without routes or services. */
export function renderThemed(element: ReactElement) {
  jest.useFakeTimers();
  render(element, { wrapper: LightTheme });
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}
