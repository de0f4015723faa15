import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createStyles } from '../../shared/theme';

/** A file's preview. The icon of its type shows wherever there is no image. */
export function Thumbnail({ mimeType, uri }: { mimeType: string; uri?: string | null }) {
  const styles = useStyles();
  const icon = mimeType.startsWith('image/') ? 'image-outline' : 'file-document-outline';
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name={icon} color="primary" />
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentPosition="top"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes }) => ({
  frame: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.primarySoft,
  },
}));
