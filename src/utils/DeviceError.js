/** An expected adapter failure. `code` is a value of `DEVICE_ERRORS`. */
export default class DeviceError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}
