import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '../../../domain/shot';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { SheetPrompt } from '../../../ui/SheetPrompt';
import { radii } from '../../../ui/theme';
import { ShotThumbnail } from '../ShotThumbnail';
import type { ShotActions } from './useShotActions';

const MAX_THUMBNAIL_COUNT = 3;

function DeletePrompt({ shots, actions }: { shots: Shot[]; actions: ShotActions }): ReactElement {
  const onlyShot = shots.length === 1 ? shots[0] : undefined;
  const subject = onlyShot ? onlyShot.kind : `${shots.length} shots`;
  const locations = shots.some((shot) => shot.assetId !== null)
    ? 'this app and from your photo library.'
    : 'this app. Your photo library has no copy.';

  return (
    <SheetPrompt
      illustration={
        <View style={styles.thumbnails}>
          {shots.slice(0, MAX_THUMBNAIL_COUNT).map((shot) => (
            <ShotThumbnail key={shot.id} shot={shot} style={styles.thumbnail} />
          ))}
        </View>
      }
      title={onlyShot ? `Delete this ${subject}?` : `Delete ${subject}?`}
      message={`${onlyShot ? 'It' : 'They'} will be removed from ${locations}`}
    >
      <Button
        label={`Delete ${subject}`}
        variant="destructive"
        isLoading={actions.isDeleting}
        onPress={() => void actions.confirmDelete()}
      />
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={actions.isDeleting}
        onPress={actions.cancelDelete}
      />
    </SheetPrompt>
  );
}

export function DeleteSheet({ actions }: { actions: ShotActions }): ReactElement {
  return (
    <BottomSheet onClose={actions.cancelDelete}>
      {actions.shotsToDelete && <DeletePrompt shots={actions.shotsToDelete} actions={actions} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: 8 },
  thumbnail: { width: 72, height: 96, borderRadius: radii.thumbnail },
});
