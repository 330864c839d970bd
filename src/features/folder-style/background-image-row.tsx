import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/stored-image';
import { pickImage } from '@/services/appearance/pick-image';
import { useServiceMutation } from '@/state/use-service-mutation';
import { NavigationRow } from '@/ui/control-rows';
import { IconTile } from '@/ui/icon-tile';
import { RowGroup } from '@/ui/section';

type BackgroundImageRowProps = { value: string | null; onChange: (reference: string) => void };

export function BackgroundImageRow({ value, onChange }: BackgroundImageRowProps): ReactNode {
  const imagePick = useServiceMutation(pickImage, {
    onSuccess: (reference) => reference !== null && onChange(reference),
  });
  const emptyTile = <IconTile icon="image-plus-outline" />;
  return (
    <RowGroup>
      <NavigationRow
        title={value === null ? 'Choose an image' : 'Change image'}
        subtitle={imagePick.isPending ? 'Adding your image…' : 'It is dimmed so that names stay readable'}
        leading={
          value === null ? emptyTile : <StoredImage reference={value} fallback={emptyTile} style={styles.image} />
        }
        onPress={() => imagePick.run('background')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  image: { width: 44, height: 44, borderRadius: 13 },
});
