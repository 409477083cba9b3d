import {StyleSheet} from 'react-native';

const TILE_SIZE = 80;

/** The square tiles of attachments, and the grid that holds them. */
export const buildTileStyles = ({chartColors, colors, radii, spacing}) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      overflow: 'hidden',
    },
    photoTile: {borderWidth: 1, borderColor: colors.border},
    addTile: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: chartColors.grey,
    },
  });
