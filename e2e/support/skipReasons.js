/** What Detox cannot drive. The README lists each reason. */
module.exports = {
  NO_AIRPLANE_MODE: 'the iOS simulator has no airplane mode',
  NO_CAMERA: 'the iOS simulator has no camera',
  NO_CAMERA_PERMISSION: 'Android asks for no camera permission',
  NO_DIALER: 'the iOS simulator has no dialer',
  NO_NOTIFICATION_LIST: 'neither Detox nor simctl lists pending iOS notifications',
  NO_PICKER_ACCESS: 'Detox cannot match views in the iOS photo picker',
};
