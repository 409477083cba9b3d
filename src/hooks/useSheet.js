import {useCallback, useState} from 'react';

/**
 * Tracks which of a screen's sheets is open. A sheet is open while it is
 * mounted: `{sheetName === 'menu' && <MenuSheet onClose={closeSheet} />}`.
 */
export const useSheet = () => {
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback((name, data) => setSheet({name, data}), []);
  const closeSheet = useCallback(() => setSheet(null), []);
  return {
    sheetName: sheet?.name,
    sheetData: sheet?.data,
    openSheet,
    closeSheet,
  };
};
