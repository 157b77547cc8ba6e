import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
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
        { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-24deg' }] },
        style,
      ]}
    >
      <Svg width={width} height={width / 2} viewBox="0 0 240 120">
        <Path
          d="M1 1H239V119H1ZM1 16H239M1 104H239M58 16V104M182 16V104M120 1V119M58 60H182"
          fill="none"
          stroke={colors.glass}
          strokeWidth={1.75}
        />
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
