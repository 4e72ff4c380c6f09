import { capitalize, formatDay, type ProgressPhoto } from '@midfoot/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, GroupHeading, Inline, List, PictureLabel, Touchable } from '@/components';
import { StoredPicture } from '@/features/media/picture';
import { space } from '@/theme';

const COLUMNS = [0, 1, 2];

interface GridRow {
  key: string;
  /** On the first row of a month: a day in it. */
  opensMonth?: string;
  photos: ProgressPhoto[];
}

function rowsOf(photos: readonly ProgressPhoto[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const photo of photos) {
    const row = rows.at(-1)?.photos ?? [];
    const sameMonth = row[0]?.takenAt.slice(0, 7) === photo.takenAt.slice(0, 7);
    if (sameMonth && row.length < COLUMNS.length) row.push(photo);
    else
      rows.push({
        key: photo.id,
        opensMonth: sameMonth ? undefined : photo.takenAt,
        photos: [photo],
      });
  }
  return rows;
}

function Tile({
  photo,
  onPress,
}: {
  photo: ProgressPhoto;
  onPress: (photo: ProgressPhoto) => void;
}) {
  const label = `${capitalize(photo.pose)} · ${formatDay(photo.takenAt, 'd MMM')}`;
  return (
    <Touchable onPress={() => onPress(photo)}>
      <StoredPicture path={photo.thumbPath ?? photo.path} style={styles.picture}>
        <PictureLabel text={label} style={styles.label} />
      </StoredPicture>
    </Touchable>
  );
}

interface PhotoGridProps {
  /** Newest first. */
  photos: readonly ProgressPhoto[];
  onPress: (photo: ProgressPhoto) => void;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A screen's photos, three across, month by month. */
export function PhotoGrid({ photos, onPress, ...list }: PhotoGridProps) {
  return (
    <List
      {...list}
      gap="sm"
      items={rowsOf(photos)}
      keyOf={({ key }) => key}
      renderItem={({ opensMonth, photos: row }, index) => (
        <Column gap="sm">
          {opensMonth ? (
            <GroupHeading style={index > 0 && styles.month}>
              {formatDay(opensMonth, 'MMMM yyyy')}
            </GroupHeading>
          ) : null}
          <Inline>
            {COLUMNS.map((column) => (
              <View key={column} style={styles.cell}>
                {row[column] && <Tile photo={row[column]} onPress={onPress} />}
              </View>
            ))}
          </Inline>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  month: { marginTop: space.md },
  cell: { flex: 1 },
  picture: { aspectRatio: 3 / 4 },
  label: { left: space.xs, bottom: space.xs, maxWidth: '94%', paddingHorizontal: 5 },
});
