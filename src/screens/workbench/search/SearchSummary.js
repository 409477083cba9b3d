import {useTranslation} from 'react-i18next';
import {searchApi} from '@api/searchApi';
import CardGroup from '@components/cards/CardGroup';
import TaskRow from '@components/cards/TaskRow';
import NoSearchResults from '@components/feedback/NoSearchResults';
import QueryContent from '@components/layout/QueryContent';
import Section from '@components/lists/Section';
import {useCachedQuery} from '@hooks/useCachedQuery';
import ProjectRow from '../ProjectRow';

const MatchSection = ({title, page, renderItem, onShowAll}) => {
  const {t} = useTranslation();
  if (page.items.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={
        page.nextOffset !== null && {
          label: t('search.showAll'),
          onPress: onShowAll,
        }
      }>
      <CardGroup>{page.items.map(renderItem)}</CardGroup>
    </Section>
  );
};

/** The first matches of each type. `onShowAll` receives 'projects' or 'tasks'. */
const SearchSummary = ({searchQuery, onShowAll}) => {
  const {t} = useTranslation();
  const query = useCachedQuery(searchApi.endpoints.searchRecords, {
    query: searchQuery,
  });

  /** @param {import('@api/generated/schema').SearchResults} results */
  const renderResults = ({projects, tasks}) =>
    projects.items.length + tasks.items.length === 0 ? (
      <NoSearchResults searchQuery={searchQuery} />
    ) : (
      <>
        <MatchSection
          title={t('projects.title')}
          page={projects}
          renderItem={project => (
            <ProjectRow key={project.id} project={project} />
          )}
          onShowAll={() => onShowAll('projects')}
        />
        <MatchSection
          title={t('tabs.tasks')}
          page={tasks}
          renderItem={task => (
            <TaskRow key={task.id} task={task} showsProject showsAssignee />
          )}
          onShowAll={() => onShowAll('tasks')}
        />
      </>
    );

  return (
    <QueryContent query={query} skeleton="rows" keyboardDismissMode="on-drag">
      {renderResults}
    </QueryContent>
  );
};
export default SearchSummary;
