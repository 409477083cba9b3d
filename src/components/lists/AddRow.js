import ListRow from './ListRow';

/** The `ListRow` that adds an item to its card. */
const AddRow = rowProps => (
  <ListRow titleColor="accent" hasChevron={false} {...rowProps} />
);
export default AddRow;
