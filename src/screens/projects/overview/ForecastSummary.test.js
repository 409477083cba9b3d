import {screen} from '@testing-library/react-native';
import {renderWithProviders} from '@testing/renderWithProviders';
import ForecastSummary from './ForecastSummary';

test.each([
  ['onTrack', '2099-02-08', null, 'At this pace, done around 8 Feb 2099'],
  ['atRisk', '2099-02-08', 1, /8 Feb 2099, 1 day after the due date/],
  ['insufficientHistory', null, null, /needs a week of history/],
  ['complete', null, null, 'Every task is finished'],
])('describes status=%s', (status, completionDate, delayDays, expectedText) => {
  renderWithProviders(
    <ForecastSummary forecast={{status, completionDate, delayDays}} />,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
