import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, kindColors, type ColorPair } from '../theme/colors';
import { commonStyles, radii } from '../theme/layout';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tileColors?: ColorPair;
  size?: number;
}

export function IconTile({
  icon,
  tileColors = kindColors.unsupported,
  size = 40,
}: IconTileProps): ReactElement {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: radii.control,
    backgroundColor: colors[tileColors.background],
  };
  return (
    <View style={[commonStyles.centered, tileStyle]}>
      <Icon name={icon} color={tileColors.foreground} />
    </View>
  );
}
