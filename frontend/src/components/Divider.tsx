import { View } from 'react-native';
import { createStyles } from '../shared/theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ borderWidths, colors }) => ({
  divider: { height: borderWidths.thin, backgroundColor: colors.border },
}));
