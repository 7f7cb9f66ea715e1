import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { pressText } from '../../test/renderApp';
import { ActionSheet } from './ActionSheet';

const ANIMATION_TIMEOUT_MS = 1000;

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));

describe.each(['android', 'ios'])('on %s', platform => {
  let onPress;
  let onClose;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    onPress = jest.fn();
    onClose = jest.fn();
    const actions = [{ label: 'Archive', icon: 'archive', onPress }];
    render(<ActionSheet title="North Line" actions={actions} onClose={onClose} />);
    await finishAnimations();
  });

  test('an action waits while the sheet is on screen', async () => {
    await pressText('Archive');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('a double tap runs the action once, after the sheet has closed', async () => {
    await pressText('Archive');
    await pressText('Archive');
    await finishAnimations();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('the back button closes the sheet', async () => {
    screen.UNSAFE_getByType(Modal).props.onRequestClose();
    await finishAnimations();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
