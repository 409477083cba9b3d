import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import Section from '@components/lists/Section';
import {useDateFormatter} from '@hooks/useDateFormatter';
import ChainItem from '../ChainItem';
import ActionComment from './ActionComment';
import TimelineStep from './TimelineStep';

/** @param {{request: import('@api/generated/schema').RequestResponse}} props */
const RequestTimeline = ({request}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormatter();
  const withdrawal = request.actions.find(({action}) => action === 'withdraw');
  return (
    <Section title={t('approvals.detail.progress')}>
      <Card>
        <ChainItem
          person={request.submitter}
          details={[formatDateTime(request.createdAt)]}
          status="submitted"
        />
        {withdrawal && (
          <ChainItem
            person={request.submitter}
            details={[formatDateTime(withdrawal.at)]}
            status="withdrawn">
            <ActionComment text={withdrawal.comment} />
          </ChainItem>
        )}
        {request.steps.map(step => (
          <TimelineStep key={step.order} request={request} step={step} />
        ))}
      </Card>
    </Section>
  );
};
export default RequestTimeline;
