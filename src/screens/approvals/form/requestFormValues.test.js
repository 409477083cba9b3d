import {buildRequest} from '@testing/builders/approvals';
import {
  buildInputValues,
  buildRequestSchema,
  copyRequestValues,
} from './requestFormValues';
import '@translations/i18n';

const FILES_FIELD = {key: 'files', type: 'attachment', required: false};

test('keeps a source value only for a field with the same key and type', () => {
  const reasonField = {key: 'reason', type: 'text'};
  const source = {
    fields: [reasonField, {key: 'dates', type: 'text'}],
    values: {reason: 'Moving house', dates: 'Next week'},
  };

  const values = buildInputValues(
    [reasonField, {key: 'dates', type: 'dateRange'}],
    source,
  );

  expect(values).toEqual({reason: 'Moving house', dates: null});
});

test('copies an attachment without its key, so that it uploads again', () => {
  const request = buildRequest({
    fields: [FILES_FIELD],
    values: {files: ['key-1']},
    attachments: [{key: 'key-1', name: 'Receipt.pdf'}],
  });

  const {values} = copyRequestValues(request);

  expect(values.files).toEqual([
    {id: expect.any(String), sourceKey: 'key-1', name: 'Receipt.pdf'},
  ]);
});

test('rejects an attachment that is still uploading', async () => {
  const validation = buildRequestSchema([FILES_FIELD]).validate({
    values: {files: [{id: 'file-1'}]},
  });

  await expect(validation).rejects.toThrow('Wait for the files to upload');
});
