import QueryFallback from '@components/feedback/QueryFallback';
import ScrollContent from './ScrollContent';

/**
 * The scrolling body of a screen that shows one `query`, with pull to refresh.
 * `children` is a function of the query's data.
 */
const QueryContent = ({query, skeleton = 'detail', children, ...props}) => (
  <ScrollContent onRefresh={query.refetch} {...props}>
    {query.data === undefined ? (
      <QueryFallback query={query} skeleton={skeleton} />
    ) : (
      children(query.data)
    )}
  </ScrollContent>
);
export default QueryContent;
