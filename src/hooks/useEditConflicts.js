import {useState} from 'react';
import {buildEdit} from '@utils/edits';

/**
 * Saves the fields that differ from `record` as it was when the editor opened.
 *
 * After a stale edit, `conflicts` names the fields that a colleague has changed
 * and `latestRecord` holds their values. `resolveConflict(name)` makes the
 * latest value the base, so that the next save can replace it.
 *
 * @param {object} options
 * @param {object} [options.record] Undefined while creating a record.
 * @param {(record: object) => object} options.getApiValues
 * @param {() => Promise<object>} options.fetchRecord
 */
export const useEditConflicts = ({record, getApiValues, fetchRecord}) => {
  const [baseValues, setBaseValues] = useState(
    () => record && getApiValues(record),
  );
  const [latestRecord, setLatestRecord] = useState(null);
  const [conflicts, setConflicts] = useState([]);

  const saveEdit = async (values, sendEdit) => {
    try {
      return await sendEdit(buildEdit(baseValues, values));
    } catch (error) {
      if (error.code !== 'stale_edit') {
        throw error;
      }
      setLatestRecord(await fetchRecord());
      setConflicts(error.fieldErrors.map(({field}) => field));
      // The conflicts are shown in place of the field errors.
      throw {...error, fieldErrors: []};
    }
  };

  const resolveConflict = name => {
    setBaseValues({...baseValues, [name]: getApiValues(latestRecord)[name]});
    setConflicts(conflicts.filter(conflict => conflict !== name));
  };

  return {conflicts, latestRecord, saveEdit, resolveConflict};
};
