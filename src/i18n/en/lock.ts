export const lock = {
  title: 'This app is locked',
  message: 'Use your face, fingerprint or phone passcode to open it.',
  unlock: 'Unlock',
  prompt: 'Unlock Case Organizer',
  unlockFailed: "Couldn't unlock, try again",
  protectionFailed: "Couldn't change how this app shows in your recent apps.",
};
