import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CatchPhotoProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  photoPath: string;
  /** The accessibility label. */
  label: string;
  /** For a photo large enough to caption its placeholder. */
  hasMissingCaption?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows a placeholder when the file is missing or unreadable. */
export function CatchPhoto({
  photoPath,
  label,
  hasMissingCaption,
  style,
  ...imageProps
}: CatchPhotoProps) {
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const { photoStore } = useStores();
  const [failedPhotoPath, setFailedPhotoPath] = useState<string | null>(null);
  const isMissing = failedPhotoPath === photoPath;
  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? 'Photo missing' : label}
      style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}
    >
      {isMissing ? (
        <>
          <Icon name="image-off-outline" color="textMuted" />
          {hasMissingCaption && (
            <Text variant="secondary" color="textMuted">
              Photo missing
            </Text>
          )}
        </>
      ) : (
        <Image
          {...imageProps}
          source={{ uri: fileStore.getImageUri(photoStore.getPhotoUri(photoPath)) }}
          alt=""
          // The disk cache would keep a copy after the catch is deleted.
          cachePolicy="memory"
          recyclingKey={photoPath}
          onError={() => setFailedPhotoPath(photoPath)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
