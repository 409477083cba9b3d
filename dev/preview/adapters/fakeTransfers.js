import {parseResponseBody, runTransfer} from '@utils/transfers';
import {readBlob} from './fakeStorage';

/** Uses XMLHttpRequest because fetch reports no upload progress. */
const sendRequest = ({method, url, headers = {}, body, ...options}) =>
  runTransfer(reportProgress => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    const progressTarget = body ? request.upload : request;
    progressTarget.onprogress = ({loaded, total}) =>
      reportProgress(loaded, total);
    const result = new Promise((resolve, reject) => {
      request.onload = () =>
        resolve({status: request.status, blob: request.response});
      request.onerror = () => reject(new Error(`${method} ${url} failed`));
    });
    request.send(body);
    return {result, cancel: () => request.abort()};
  }, options);

export const uploadFile = async ({file, ...options}) => {
  const body = new FormData();
  body.append(
    'file',
    new File([await readBlob(file.uri)], file.name, {type: file.type}),
  );
  const {status, blob} = await sendRequest({...options, method: 'POST', body});
  return {status, body: parseResponseBody(await blob.text())};
};

export const downloadFile = async options => {
  const {status, blob} = await sendRequest({...options, method: 'GET'});
  return status === 200
    ? {status, uri: URL.createObjectURL(blob), body: null}
    : {status, uri: null, body: parseResponseBody(await blob.text())};
};
