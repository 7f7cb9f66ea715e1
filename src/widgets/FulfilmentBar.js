import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '../globalStyles';

const HEIGHT = 18;
const BAR_HEIGHT = 10;
const MARKER_WIDTH = 2;
const MARKER_OUTLINE_WIDTH = 6;
// A narrower segment would lose its round ends.
const MIN_SEGMENT_PERCENT = 3;

const STATUS_COLORS = {
  target_reached: colors.onTrackBar,
  on_track: colors.onTrackBar,
  behind: colors.behindBar,
  target_missed: colors.error,
};

export const getBarColor = status => STATUS_COLORS[status] ?? colors.chartSeries;

const Segment = ({ percent, ...props }) =>
  percent > 0 && (
    <Rect
      y={(HEIGHT - BAR_HEIGHT) / 2}
      width={`${Math.min(Math.max(percent, MIN_SEGMENT_PERCENT), 100)}%`}
      height={BAR_HEIGHT}
      rx={BAR_HEIGHT / 2}
      {...props}
    />
  );

const Marker = ({ percent, width, fill }) => (
  <Rect
    x={`${Math.min(Math.max(percent, 0.5), 99.5)}%`}
    transform={`translate(${-width / 2} 0)`}
    width={width}
    height={HEIGHT}
    rx={1}
    fill={fill}
  />
);

/**
 * A plan's progress. It is decorative: the text around it carries the figures.
 * @param {string} [props.status] A `progressStatus`, which sets the colour.
 * @param {number} [props.expectedPercent] Where the marker of today's pace stands.
 * @param {number} [props.projectedPercent] The end of a lighter segment, such as after an upload.
 */
export const FulfilmentBar = ({ percent, status, expectedPercent, projectedPercent }) => {
  const color = getBarColor(status);
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Segment percent={100} fill={colors.mutedSurface} />
        <Segment percent={projectedPercent} fill={color} fillOpacity={0.4} />
        <Segment percent={percent} fill={color} />
        {expectedPercent > 0 && (
          <>
            <Marker percent={expectedPercent} width={MARKER_OUTLINE_WIDTH} fill={colors.surface} />
            <Marker percent={expectedPercent} width={MARKER_WIDTH} fill={colors.text} />
          </>
        )}
      </Svg>
    </View>
  );
};
