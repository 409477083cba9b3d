import {StyleSheet, View} from 'react-native';
import {getColorVariant, useTheme} from '@theme';
import AppText from './AppText';

const FIRST_LETTER_PATTERN = /[\p{L}\p{N}]/u;
// An amber or red progress bar would read as a warning.
const COLOR_REPLACEMENTS = {amber: 'green', red: 'blue'};

export const getProjectColor = project => {
  const variant = getColorVariant(project.id);
  return COLOR_REPLACEMENTS[variant] ?? variant;
};

/**
 * The first letter of a project's name. Decorative, like `Avatar`.
 * @param {{project: import('@api/generated/schema').ProjectSummary, size?: number}} props
 */
const ProjectTile = ({project, size = 40}) => {
  const {tints} = useTheme();
  const color = getProjectColor(project);
  const [initial] = project.name.match(FIRST_LETTER_PATTERN) ?? project.name;
  const shape = {width: size, height: size, borderRadius: size / 4};
  return (
    <View
      aria-hidden
      style={[styles.tile, shape, {backgroundColor: tints[color]}]}>
      <AppText variant="heading" color={color} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
};
export default ProjectTile;

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
