import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { initializeLocalization } from '@/services/localization/initializeLocalization';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

// React captures a stack for every element in development, and Jest's default depth is 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 3000 });
initializeLocalization();
