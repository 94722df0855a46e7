import { useWatch, type Control } from 'react-hook-form';
import { ActivityIndicator, Keyboard, Linking, StyleSheet, View } from 'react-native';

import { SAVE_ERROR_MESSAGE } from '../../constants/messages';
import { RADII, SPACING } from '../../constants/theme';
import type { Catch } from '../../domain/catches/catch';
import type { PhotoStatus } from '../../hooks/useCatchPhoto';
import { useTheme } from '../../hooks/useTheme';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CatchPhoto } from './CatchPhoto';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'image-outline' },
] as const;

const ERROR_MESSAGES: Partial<Record<PhotoStatus, string>> = {
  camera_denied: 'Camera access is off — choose from gallery or enable it in system settings',
  picker_failed: 'Could not get the photo — please try again',
  save_failed: SAVE_ERROR_MESSAGE,
};

interface CatchPhotoFieldProps {
  control: Control<Catch>;
  status: PhotoStatus;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function CatchPhotoField({ control, status, onPick, onRemove }: CatchPhotoFieldProps) {
  const { colors } = useTheme();
  const photoPath = useWatch({ control, name: 'photoPath' });
  const errorMessage = ERROR_MESSAGES[status];
  return (
    <Field label="Photo">
      <Column>
        {photoPath !== null && (
          <View>
            <CatchPhoto
              photoPath={photoPath}
              label="Photo of this catch"
              hasMissingCaption
              style={styles.photo}
            />
            <IconButton
              icon="close"
              label="Remove photo"
              onPress={onRemove}
              style={styles.removeButton}
            />
          </View>
        )}
        <Row>
          {SOURCE_BUTTONS.map(({ source, label, icon }) => (
            <Button
              key={source}
              label={label}
              icon={icon}
              variant="secondary"
              disabled={status === 'picking'}
              onPress={() => {
                Keyboard.dismiss();
                onPick(source);
              }}
              style={layoutStyles.fill}
            />
          ))}
        </Row>
        {status === 'picking' && (
          <Row>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="secondary" color="textMuted">
              Waiting for the photo…
            </Text>
          </Row>
        )}
        {errorMessage !== undefined && <Notice accent="danger" message={errorMessage} />}
        {status === 'camera_denied' && (
          <Button
            label="Open system settings"
            variant="text"
            isCompact
            onPress={() => Linking.openSettings()}
          />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADII.card },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
