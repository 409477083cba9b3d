import Field from './Field';
import SegmentedControl from './SegmentedControl';

/** A `SegmentedControl` under a visible `label`. */
const SegmentedField = ({label, hint, ...controlProps}) => (
  <Field label={label} hint={hint}>
    <SegmentedControl label={label} {...controlProps} />
  </Field>
);
export default SegmentedField;
