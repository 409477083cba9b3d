import {attendanceApi} from '@api/attendanceApi';

/** @type {import('./uploadHandlers').UploadHandler} */
const attendanceHandler = {
  submitUpload: async ({upload, key, dispatch}) => {
    // The server subtracts `sentAt - capturedAt` from its own clock.
    const sentAt = new Date().toISOString();
    const {error} = await dispatch(
      attendanceApi.endpoints.createAttendanceRecord.initiate(
        {...upload.payload, photoKey: key, sentAt},
        {track: false},
      ),
    );
    // `already_checked_in` means that the server has an earlier check-in.
    if (error && error.code !== 'already_checked_in') {
      throw error;
    }
  },
};
export default attendanceHandler;
