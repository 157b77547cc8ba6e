import { Image } from 'expo-image';
import { View } from 'react-native';
import { avatarTints, useTheme } from '../constants/theme';
import { initial, initials } from '../utils/text';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Drawn over the initials, which stay if it fails to load. */
  photoUrl?: string | null;
  size?: number;
  /** A club is one letter on the accent. */
  club?: boolean;
}

function tintFor(name: string) {
  const total = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return avatarTints[total % avatarTints.length];
}

/** Never spoken: say the name in the text or label beside it. */
export function Avatar({ name, photoUrl, size = 32, club }: AvatarProps) {
  const { tw, colors } = useTheme();
  const fontSize = Math.round(size * (club ? 0.46 : 0.36));
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-full`,
        { width: size, height: size, backgroundColor: club ? colors.accent : tintFor(name) },
      ]}
    >
      <Text
        weight="bold"
        color="shell"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {club ? initial(name) : initials(name)}
      </Text>
      {!!photoUrl && (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          contentFit="cover"
          style={tw`absolute inset-0`}
        />
      )}
    </View>
  );
}
