/** Values of `error.code` when an adapter rejects. */
export const DEVICE_ERRORS = {
  cameraDenied: 'camera_denied',
  cameraUnavailable: 'camera_unavailable',
  locationDenied: 'location_denied',
  locationServicesOff: 'location_services_off',
  locationTimeout: 'location_timeout',
  locationUnavailable: 'location_unavailable',
  fileUnreadable: 'file_unreadable',
  viewerUnavailable: 'viewer_unavailable',
  transferCancelled: 'transfer_cancelled',
  transferFailed: 'transfer_failed',
  transferTimeout: 'transfer_timeout',
};
