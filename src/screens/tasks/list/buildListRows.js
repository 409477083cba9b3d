const buildCardRows = (group, hasAddRow) => {
  const rows = group.tasks.map(task => ({type: 'task', id: task.id, task}));
  if (group.query.hasNextPage && group.tasks.length < group.count) {
    // Each page gets a new id, so that its row is reported as newly viewable.
    const id = `nextPage:${group.key}:${group.query.items.length}`;
    rows.push({type: 'nextPage', id});
  }
  if (hasAddRow) {
    rows.push({type: 'add', id: 'add'});
  }
  return rows.map((row, index) => ({
    ...row,
    group,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
};

/** Flattens `groups` into the rows of one list, omitting empty groups. */
export const buildListRows = (groups, {isGroupExpanded, addRowGroupKey}) =>
  groups.flatMap(group => {
    const hasAddRow = group.key === addRowGroupKey;
    if (group.count === 0 && !hasAddRow) {
      return [];
    }
    const isExpanded = isGroupExpanded(group.key);
    return [
      {type: 'header', id: group.key, group, isExpanded},
      ...(isExpanded ? buildCardRows(group, hasAddRow) : []),
    ];
  });
