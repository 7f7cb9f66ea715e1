import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { contractErrors } from './fakeApi';
import { setWindow } from './window';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// @react-navigation/stack reads the deprecated InteractionManager, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./FakeModal').FakeModal,
}));

beforeEach(() => setWindow());

// Sheets and dialogs then close without a timer.
beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true));

configure({ asyncUtilTimeout: 15000 });

afterEach(() => {
  expect(contractErrors.splice(0)).toEqual([]);
});
