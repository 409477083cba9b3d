/** Labels each of `values` with its translation under `labelKeyPrefix`. */
export const buildOptions = (t, values, labelKeyPrefix) =>
  values.map(value => ({value, label: t(`${labelKeyPrefix}.${value}`)}));
