import Header from './Header';
import QueryContent from './QueryContent';
import Screen from './Screen';

/** Replaces a screen whose `query` has no data. Other props go to `Screen`. */
const QueryFallbackScreen = ({title, leading, query, ...screenProps}) => (
  <Screen header={<Header title={title} leading={leading} />} {...screenProps}>
    <QueryContent query={query} />
  </Screen>
);
export default QueryFallbackScreen;
