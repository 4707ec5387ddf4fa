import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoodPhoto } from '@/components/food/FoodPhoto';
import { Button, FieldError, IconButton } from '@/components/ui';
import { pickPhoto, type PhotoEdit } from '@/services/photos';
import { PHOTO_WORDS as WORDS } from '@/strings/partner';
import { radius, space } from '@/theme';

interface PhotoFieldProps {
  shape: 'cover' | 'thumb';
  /** The photo that the server has. */
  savedUrl: string | null | undefined;
  value: PhotoEdit;
  onChange: (edit: PhotoEdit) => void;
  error: string | undefined;
}

export function PhotoField({
  shape,
  savedUrl,
  value,
  onChange,
  error,
}: PhotoFieldProps): ReactElement {
  const [refusal, setRefusal] = useState<string>();
  const localUri = typeof value === 'object' ? value.uri : undefined;
  const photoUrl = value === 'keep' ? savedUrl : null;
  const hasPhoto = !!(localUri ?? photoUrl);
  const problem = refusal ?? error;

  const change = (edit: PhotoEdit): void => {
    setRefusal(undefined);
    onChange(edit);
  };
  async function choose(): Promise<void> {
    const picked = await pickPhoto();
    if (picked?.ok) change(picked.value);
    else if (picked) setRefusal(picked.error);
  }

  return (
    <View style={styles.field}>
      <View style={shape === 'thumb' ? styles.row : styles.field}>
        <FoodPhoto shape={shape} photoUrl={photoUrl} localUri={localUri} style={styles.photo} />
        <View style={[styles.row, shape === 'thumb' && styles.grow]}>
          <Button
            compact
            variant="tonal"
            label={hasPhoto ? WORDS.change : WORDS.add}
            onPress={() => void choose().catch(() => setRefusal(WORDS.unreadable))}
            style={styles.grow}
          />
          {hasPhoto && (
            <IconButton
              icon="delete-outline"
              label={WORDS.remove}
              onPress={() => change(savedUrl ? 'remove' : 'keep')}
            />
          )}
        </View>
      </View>
      {!!problem && <FieldError message={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  photo: { borderRadius: radius.base },
});
