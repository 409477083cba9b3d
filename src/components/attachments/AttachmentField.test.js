import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {renderWithProviders} from '@testing/renderWithProviders';
import {copyAttachments, MAX_ATTACHMENT_SIZE} from '@utils/attachments';
import DeviceError from '@utils/DeviceError';
import AttachmentField from './AttachmentField';

const buildFile = overrides => ({
  uri: 'file:///plan.pdf',
  name: 'plan.pdf',
  type: 'application/pdf',
  size: 1000,
  ...overrides,
});

const buildAttachments = count =>
  Array.from({length: count}, (_, index) => ({
    key: `saved-${index}`,
    name: `page ${index}.pdf`,
    size: 1000,
    contentType: 'application/pdf',
    isImage: false,
  }));

const renderField = (initialValue = []) => {
  let currentValue;
  const Form = () => {
    const [value, setValue] = useState(initialValue);
    currentValue = value;
    return <AttachmentField value={value} onChange={setValue} />;
  };
  const {adapters, store} = renderWithProviders(<Form />);
  return {...adapters, store, getValue: () => currentValue};
};

const pickFromSource = sourceLabel => {
  fireEvent.press(screen.getByLabelText('Add attachment'));
  fireEvent.press(screen.getByText(sourceLabel));
};

test('uploads each picked document and sets its key', async () => {
  const {files, getValue} = renderField();
  files.pickDocuments.mockResolvedValue([
    buildFile(),
    buildFile({name: '报销单 1月.pdf'}),
  ]);

  pickFromSource('Choose files');

  await waitFor(() =>
    expect(getValue()).toMatchObject([
      {name: 'plan.pdf', key: 'media-key'},
      {name: '报销单 1月.pdf', key: 'media-key'},
    ]),
  );
});

test.each([
  ['Choose photos', 'pickPhotos'],
  ['Choose files', 'pickDocuments'],
])(
  'uploads a photo from "%s" as a re-encoded JPEG',
  async (label, pickerName) => {
    const {files, getValue} = renderField();
    files[pickerName].mockResolvedValue([
      buildFile({uri: 'file:///1', name: 'IMG_1.HEIC', type: 'image/heic'}),
    ]);

    pickFromSource(label);

    await waitFor(() => expect(getValue()).toMatchObject([{key: 'media-key'}]));
    expect(files.uploadFile.mock.lastCall[0].file).toEqual({
      uri: 'file:///1.encoded.jpg',
      name: 'IMG_1.jpg',
      type: 'image/jpeg',
    });
  },
);

test('names a file over 20 MB and keeps the others', async () => {
  const {files, getValue} = renderField();
  files.pickDocuments.mockResolvedValue([
    buildFile({name: 'video.mp4', size: MAX_ATTACHMENT_SIZE + 1}),
    buildFile({size: MAX_ATTACHMENT_SIZE}),
  ]);

  pickFromSource('Choose files');

  await waitFor(() =>
    expect(getValue()).toMatchObject([{name: 'plan.pdf', key: 'media-key'}]),
  );
  expect(
    screen.getByText(/“video.mp4” is larger than 20 MB/),
  ).toBeOnTheScreen();
});

test('adds the ninth file and explains the tenth', async () => {
  const {files, getValue} = renderField(buildAttachments(8));
  files.pickDocuments.mockResolvedValue([buildFile(), buildFile()]);

  pickFromSource('Choose files');

  await screen.findByLabelText('Remove plan.pdf');
  expect(screen.getByText(/up to 9 files/)).toBeOnTheScreen();
  expect(getValue()).toHaveLength(9);
});

test('a failed upload shows its reason and can be retried', async () => {
  const {files, getValue} = renderField();
  files.pickDocuments.mockResolvedValue([buildFile()]);
  files.uploadFile.mockResolvedValueOnce({status: 413, body: null});
  pickFromSource('Choose files');
  await screen.findByText(/Upload failed — retry\s+That is too large/);

  fireEvent.press(screen.getByLabelText('Retry uploading plan.pdf'));

  await waitFor(() => expect(getValue()).toMatchObject([{key: 'media-key'}]));
});

test('cancelling an upload aborts its transfer', async () => {
  const {files, getValue} = renderField();
  files.pickDocuments.mockResolvedValue([buildFile()]);
  files.uploadFile.mockReturnValue(new Promise(() => {}));
  pickFromSource('Choose files');
  await waitFor(() => expect(files.uploadFile).toHaveBeenCalled());

  fireEvent.press(screen.getByLabelText('Cancel uploading plan.pdf'));

  expect(files.uploadFile.mock.lastCall[0].signal.aborted).toBe(true);
  expect(getValue()).toEqual([]);
});

test('a file picked offline uploads on reconnection', async () => {
  const {files, store, getValue} = renderField();
  files.pickDocuments.mockResolvedValue([buildFile()]);
  await act(async () => store.dispatch(connectionChanged(false)));
  pickFromSource('Choose files');
  await screen.findByText('Files will upload when you reconnect.');

  await act(async () => store.dispatch(connectionChanged(true)));

  expect(getValue()).toMatchObject([{key: 'media-key'}]);
});

test("a copy of another record's attachment gets a key of its own", async () => {
  const {files, getValue} = renderField(copyAttachments(buildAttachments(1)));

  await waitFor(() => expect(getValue()).toMatchObject([{key: 'media-key'}]));

  expect(files.downloadFile.mock.lastCall[0].url).toMatch(/\/media\/saved-0$/);
});

test('a denied camera offers the system settings', async () => {
  const {files, permissions} = renderField();
  files.takePhoto.mockRejectedValue(
    new DeviceError(DEVICE_ERRORS.cameraDenied),
  );
  pickFromSource('Take a photo');

  fireEvent.press(await screen.findByText('Settings'));

  expect(permissions.openSettings).toHaveBeenCalled();
});
