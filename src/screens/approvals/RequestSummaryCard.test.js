import {screen} from '@testing-library/react-native';
import {buildPerson, buildRequest} from '@testing/builders/approvals';
import {renderWithProviders} from '@testing/renderWithProviders';
import RequestSummaryCard from './RequestSummaryCard';

const renderCard = overrides =>
  renderWithProviders(
    <RequestSummaryCard request={buildRequest({summary: [], ...overrides})} />,
  );

test.each([
  [
    {start: '2020-02-01', end: '2020-02-03'},
    '1 Feb 2020 – 3 Feb 2020 · 3 days',
  ],
  [{start: '2020-02-01', end: '2020-02-01'}, '1 Feb 2020 · 1 day'],
])('summarizes the inclusive range %j', async (value, expectedText) => {
  renderCard({summary: [{type: 'dateRange', value}]});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('labels the dot of an unread request', async () => {
  renderCard({isUnread: true});

  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

test('names the colleague who has the request', async () => {
  renderCard({currentApprover: buildPerson('Zhou Wen')});

  expect(
    await screen.findByText('Chen Jie · waiting for Zhou Wen'),
  ).toBeOnTheScreen();
});
