import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { CHART_HEIGHT } from './layout';

// A drag that first moves this far sideways selects; one that first moves vertically scrolls.
const DIRECTION_THRESHOLDS = [-8, 8];
const ACTION_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map(name => ({ name }));

/**
 * The chart's canvas. A tap or a sideways drag calls `onPoint(x)`. To a screen reader it is a
 * slider over `count` items, whose swipes call `onStep(1)` and `onStep(-1)`.
 */
export const ChartSurface = ({
  width,
  label,
  valueText,
  index,
  count,
  onPoint,
  onStep,
  children,
}) => {
  const handleEvent = event => onPoint(event.x);
  const drag = usePanGesture({
    testID: 'chart-drag',
    activeOffsetX: DIRECTION_THRESHOLDS,
    failOffsetY: DIRECTION_THRESHOLDS,
    onActivate: handleEvent,
    onUpdate: handleEvent,
  });
  const tap = useTapGesture({
    testID: 'chart-tap',
    maxDistance: DIRECTION_THRESHOLDS[1],
    onActivate: handleEvent,
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event => onStep(ACTION_STEPS[event.nativeEvent.actionName])}
      >
        <Svg width={width} height={CHART_HEIGHT} pointerEvents="none">
          {children}
        </Svg>
      </View>
    </GestureDetector>
  );
};
