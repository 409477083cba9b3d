const ROW_HEIGHT = 40;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const ROW_OPACITIES = [1, 0.62, 0.3];

/**
 * One column of a picker, for the integers `minimum` to `maximum`. A click on
 * the middle row opens a list; a click on another row selects that row.
 */
const PickerWheel = ({
  name,
  value,
  minimum,
  maximum,
  formatValue,
  onChange,
}) => {
  const options = Array.from(
    {length: maximum - minimum + 1},
    (_, index) => minimum + index,
  );

  const renderRow = offset => {
    const rowValue = value + offset;
    const isInRange = options.includes(rowValue);
    const distance = Math.abs(offset);
    const emphasis = {
      opacity: ROW_OPACITIES[distance],
      fontSize: 18 - distance * 2,
    };
    return (
      <div
        key={offset}
        aria-hidden
        onClick={() => isInRange && onChange(rowValue)}
        style={{...styles.row, ...emphasis}}>
        {isInRange && formatValue(rowValue)}
      </div>
    );
  };

  return (
    <div style={styles.wheel}>
      {ROW_OFFSETS.map(renderRow)}
      <select
        aria-label={name}
        data-testid={`picker-${name}`}
        value={value}
        onChange={event => onChange(Number(event.target.value))}
        style={styles.select}>
        {options.map(option => (
          <option key={option} value={option}>
            {formatValue(option)}
          </option>
        ))}
      </select>
    </div>
  );
};
export default PickerWheel;

/** Places wheels side by side over a band that marks the selected row. */
export const PickerFrame = ({colorScheme, children}) => (
  <div style={{...styles.frame, colorScheme}}>
    <div style={styles.band} />
    {children}
  </div>
);

const middleRow = {
  position: 'absolute',
  top: ROW_HEIGHT * 2,
  left: 0,
  width: '100%',
  height: ROW_HEIGHT,
};

const styles = {
  frame: {
    position: 'relative',
    display: 'flex',
    justifyContent: 'center',
    width: '100%',
    color: 'light-dark(#1F2430, #EBEBF0)',
    font: '500 18px Poppins, sans-serif',
    userSelect: 'none',
  },
  band: {
    ...middleRow,
    borderRadius: 12,
    background: 'light-dark(#ECEEF3, #1B2A3C)',
  },
  wheel: {position: 'relative', flex: '0 1 104px', minWidth: 0},
  row: {
    height: ROW_HEIGHT,
    lineHeight: `${ROW_HEIGHT}px`,
    textAlign: 'center',
    whiteSpace: 'nowrap',
    cursor: 'pointer',
  },
  select: {...middleRow, opacity: 0, cursor: 'pointer'},
};
