import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { BALL_SEAMS_PATH, BRAND_ROTATION_DEGREES } from '../constants/brand';
import { useTheme } from '../constants/theme';
import { Text } from './Text';

/** The ball and the name, for an evergreen surface. */
export function Logo() {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Svg width={34} height={34} viewBox="0 0 48 48" aria-hidden>
        <Circle cx={24} cy={24} r={23} fill={colors.accent} />
        <Path
          d={BALL_SEAMS_PATH}
          transform={`rotate(${BRAND_ROTATION_DEGREES} 24 24)`}
          fill="none"
          stroke={colors.shell}
          strokeWidth={3}
        />
      </Svg>
      <Text variant="title" color="onShell">
        {t('common.appName')}
      </Text>
    </View>
  );
}
