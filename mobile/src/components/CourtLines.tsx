import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { BRAND_ROTATION_DEGREES, COURT_LINES_PATH } from '../constants/brand';
import { useTheme } from '../constants/theme';

interface CourtLinesProps {
  width: number;
  withBall?: boolean;
  /** Where it lies in its parent, which clips it. */
  style: StyleProp<ViewStyle>;
}

/** The tilted court that marks an evergreen surface. */
export function CourtLines({ width, withBall, style }: CourtLinesProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        {
          position: 'absolute',
          pointerEvents: 'none',
          transform: [{ rotate: `${BRAND_ROTATION_DEGREES}deg` }],
        },
        style,
      ]}
    >
      <Svg width={width} height={width / 2} viewBox="0 0 240 120">
        <Path d={COURT_LINES_PATH} fill="none" stroke={colors.glass} strokeWidth={1.75} />
        {withBall && (
          <>
            <Path
              d="M200 26Q124 14 84 74"
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.5}
              strokeDasharray="0.1 4"
              strokeLinecap="round"
              strokeWidth={1.5}
            />
            <Circle cx={80} cy={81} r={5} fill={colors.accent} />
          </>
        )}
      </Svg>
    </View>
  );
}
