import EditConflictCard from './EditConflictCard';

/**
 * A card for each stale field of `form`.
 *
 * @param {object} props
 * @param {object} props.edit The result of `useEditConflicts`.
 * @param {(field: string) => string} props.getLabel
 * @param {(values: object) => object} props.describeValues Returns the display
 *   text of each API field, for the form's values or for a record.
 * @param {(field: string) => string[]} [props.getValueNames] The form values
 *   that an API field corresponds to.
 */
const EditConflictList = ({
  form,
  edit,
  getLabel,
  describeValues,
  getValueNames = field => [field],
}) =>
  edit.conflicts.map(field => {
    const resolveConflict = () => {
      edit.resolveConflict(field);
      form.setStatus(undefined);
    };
    const acceptLatestValue = () => {
      getValueNames(field).forEach(name =>
        form.setValue(name, edit.latestRecord[name]),
      );
      resolveConflict();
    };
    return (
      <EditConflictCard
        key={field}
        label={getLabel(field)}
        myText={describeValues(form.values)[field]}
        theirText={describeValues(edit.latestRecord)[field]}
        onKeepMine={resolveConflict}
        onUseTheirs={acceptLatestValue}
      />
    );
  });
export default EditConflictList;
