import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CameraNotice } from '@/components/photo/camera-notice';
import { PhotoView } from '@/components/photo/stored-photo';
import { photoName, THUMBNAIL } from '@/components/photo/thumbnails';
import { Button, IconButton } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import type { DraftKeeper } from '@/hooks/use-draft-keeper';
import { useTakePhoto } from '@/hooks/use-take-photo';
import type { Photo } from '@/offline/photos';
import { FieldFrame, type FieldProps, useField } from './field';

interface Props<Values extends FieldValues> extends FieldProps<Values, Photo[]> {
  max: number;
  keeper: DraftKeeper;
  words: { take: string; remove: string };
}

/** Photos from the camera. Each is in the draft from the moment it is taken. */
export function PhotosField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { max, keeper, words } = props;
  const { value: photos, onChange, frame } = useField(props);
  const camera = useTakePhoto();

  function change(next: Photo[]): void {
    onChange(next);
    void keeper.keep();
  }

  async function add(): Promise<void> {
    const result = await camera.take();
    if (result.outcome === 'taken') change([...photos, result.photo]);
  }

  return (
    <FieldFrame {...frame}>
      {photos.length > 0 && (
        <Inline wrap style={styles.photos}>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <PhotoView photo={photo} label={photoName(frame.label, index)} style={THUMBNAIL} />
              <View style={styles.remove}>
                <IconButton
                  icon="trash-outline"
                  variant="danger"
                  label={photoName(words.remove, index)}
                  disabled={camera.busy}
                  onPress={() => change(photos.filter((other) => other !== photo))}
                />
              </View>
            </View>
          ))}
        </Inline>
      )}
      <CameraNotice problem={camera.problem} />
      {photos.length < max && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={words.take}
          busy={camera.busy}
          onPress={() => void add()}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photos: { marginBottom: space.xs },
  remove: { position: 'absolute', bottom: 0, end: 0 },
});
