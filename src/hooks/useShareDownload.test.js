import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'react-native';
import {TEST_SERVER_URL} from '@testing/createTestStore';
import {renderWithProviders} from '@testing/renderWithProviders';
import {EXPORT_TIMEOUT_MS} from '@utils/transfers';
import {useShareDownload} from './useShareDownload';

const ExportButton = () => {
  const {shareDownload} = useShareDownload();
  return (
    <Button
      title="Export"
      onPress={() =>
        shareDownload({path: '/export?month=2027-01', name: '考勤.xlsx'})
      }
    />
  );
};

const pressExport = () =>
  act(async () => fireEvent.press(screen.getByText('Export')));

test('downloads with the token and opens the share sheet', async () => {
  const {files} = renderWithProviders(<ExportButton />).adapters;

  await pressExport();

  expect(files.downloadFile.mock.lastCall[0]).toMatchObject({
    url: `${TEST_SERVER_URL}/export?month=2027-01`,
    headers: {Authorization: 'Bearer test-token'},
    firstByteTimeoutMs: EXPORT_TIMEOUT_MS,
  });
  expect(files.shareFile.mock.calls).toMatchObject([[{name: '考勤.xlsx'}]]);
});

test("shows the server's error and shares nothing", async () => {
  const {files} = renderWithProviders(<ExportButton />).adapters;
  files.downloadFile.mockResolvedValue({
    status: 404,
    uri: null,
    body: {code: 'not_found'},
  });

  await pressExport();

  expect(screen.getByText(/It was deleted/)).toBeOnTheScreen();
  expect(files.shareFile).not.toHaveBeenCalled();
});
