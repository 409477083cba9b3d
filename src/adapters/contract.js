/**
 * The device features that `App` receives. An expected failure rejects with a
 * `DeviceError`; the code names below are keys of `DEVICE_ERRORS`.
 *
 * @typedef {object} Adapters
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {import('react').ComponentType<PickerProps>} TimePicker
 * @property {Permissions} permissions
 * @property {LocationService} location
 * @property {Images} images
 * @property {Files} files
 * @property {Notifier} notifier
 */

/**
 * Mount the view only after the camera permission is granted.
 *
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{capturePhoto: () => Promise<{uri: string}>}>} ref
 * @property {'front' | 'back'} facing A phone with one camera uses that camera.
 * @property {boolean} isActive
 * @property {() => void} [onReady] Called each time the camera starts.
 * @property {() => void} [onUnavailable] No camera exists, or it failed.
 * @property {import('react-native').ViewStyle} [style]
 */

/**
 * An inline wheel. Mount one at a time: on Android, all pickers share one
 * event subscription.
 *
 * @typedef {object} PickerProps
 * @property {string} value `YYYY-MM-DD` for a date, `HH:mm` for a time.
 * @property {(value: string) => void} onChange
 * @property {'en' | 'zh'} locale
 * @property {'light' | 'dark'} colorScheme
 *
 * @typedef {PickerProps & {minimumDate?: string}} DatePickerProps
 */

/**
 * `denied` can be requested. `blocked` changes only in system settings, and
 * Android reports it only from `request`. `unavailable` means that there is no
 * camera, or that location services are off.
 *
 * @typedef {'granted' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus
 *
 * @typedef {object} Permissions
 * @property {(name: 'camera' | 'location') => Promise<PermissionStatus>} check
 * @property {(name: 'camera' | 'location') => Promise<PermissionStatus>} request
 * @property {() => Promise<void>} openSettings Opens this app's system settings.
 */

/**
 * @typedef {object} Position
 * @property {number} lat WGS-84 degrees.
 * @property {number} lng WGS-84 degrees.
 * @property {number} accuracyM
 * @property {number} timestamp Milliseconds, comparable with `Date.now()`.
 * @property {boolean} isMocked Always false on iOS.
 *
 * @typedef {object} LocationService
 * @property {(options?: {forceLocationManager?: boolean}) => Promise<Position>} getCurrentPosition
 *   One attempt. Rejects with `locationDenied`, `locationServicesOff`,
 *   `locationTimeout` or `locationUnavailable`.
 * @property {() => Promise<void>} openSettings Opens the location services setting.
 */

/**
 * @typedef {{uri: string, width: number, height: number, size: number}} EncodedImage
 *
 * @typedef {object} Images
 * @property {(uri: string, options: {maxEdge: number, quality: number}) => Promise<EncodedImage>} encodeJpeg
 *   Writes an upright JPEG without metadata, never enlarged. `uri` is a
 *   temporary file and `quality` is 0 to 1. Rejects with `fileUnreadable`.
 */

/**
 * @typedef {{uri: string, name: string, type: string, size?: number}} LocalFile
 *
 * @typedef {object} TransferOptions
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {(fraction: number) => void} [onProgress]
 * @property {AbortSignal} [signal]
 *
 * @typedef {{status: number, body: object | null}} TransferResult
 */

/**
 * Pickers resolve with `[]` when cancelled, and reject with `fileUnreadable`.
 * Transfers resolve for every HTTP status, and reject with `transferCancelled`,
 * `transferTimeout` or `transferFailed`.
 *
 * @typedef {object} Files
 * @property {() => Promise<LocalFile[]>} takePhoto Requests the camera
 *   permission. Also rejects with `cameraDenied` or `cameraUnavailable`.
 * @property {(options: {limit: number}) => Promise<LocalFile[]>} pickPhotos
 *   Older Android pickers ignore `limit`.
 * @property {() => Promise<LocalFile[]>} pickDocuments
 * @property {(uri: string) => Promise<string>} persistFile Copies a temporary
 *   file to durable storage. The returned URI stays valid across restarts and
 *   app updates, and only the methods of `Files` can resolve it.
 * @property {(uri: string) => Promise<void>} deleteFile Ignores a missing file.
 * @property {(uri: string) => Promise<import('react-native').ImageURISource>} getLocalSource
 * @property {(request: {url: string, headers: Record<string, string>}) => Promise<import('react-native').ImageSourcePropType>} getMediaSource
 * @property {(options: TransferOptions & {file: LocalFile}) => Promise<TransferResult>} uploadFile
 *   Posts the multipart part `file`. Also rejects with `fileUnreadable`.
 * @property {(options: TransferOptions & {name: string}) => Promise<TransferResult & {uri: string | null}>} downloadFile
 *   Status 200 gives a `uri`; any other status gives the error `body`.
 * @property {(file: LocalFile) => Promise<void>} openFile Rejects with `viewerUnavailable`.
 * @property {(file: LocalFile) => Promise<void>} shareFile Takes a downloaded file.
 * @property {() => Promise<void>} clearDownloads
 */

/**
 * @typedef {{id: string, title: string, body: string, data: Record<string, string>}} Message
 *
 * @typedef {object} Notifier
 * @property {(options?: {channelName?: string}) => Promise<boolean>} register
 *   Creates the Android channel, requests the permission, and resolves with
 *   whether it is granted.
 * @property {() => Promise<boolean>} checkPermission
 * @property {(message: Message) => Promise<void>} displayMessage Shows a system
 *   notification and passes `message` to the `onMessage` listeners.
 * @property {(listener: (message: Message) => void) => () => void} onMessage
 * @property {(listener: (message: Message) => void) => () => void} onPress A
 *   press that occurs without a listener, as on a cold start, goes to the next one.
 * @property {() => Promise<void>} clearMessages
 */

export {};
