import type { HostInstance } from 'react-native';

export type AuthenticationResult = 'success' | 'failure' | 'no_passcode';

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. A cancelled prompt is a `failure`. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

/** Each method rejects when no installed app handles the request. */
export interface Linking {
  openDialer(phone: string, extension?: string): Promise<void>;
  openWebsite(url: string): Promise<void>;
  openMap(address: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface Accessibility {
  announce(message: string): void;
  setFocus(view: HostInstance): void;
}

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  /** Returns the unsubscribe function. */
  subscribe(listener: (status: AppStateStatus) => void): () => void;
}

export interface ScreenCapture {
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  setProtected(isProtected: boolean): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the epoch. The tenant can set this clock back. */
  getTimeMs(): number;
  /** Milliseconds that never decrease. This clock may pause while the phone sleeps. */
  getMonotonicTimeMs(): number;
}

export interface Locale {
  /** The phone's language codes, such as `es`, in order of preference. */
  getLanguageCodes(): string[];
}

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'error'): void;
}

export interface SplashScreen {
  hide(): void;
}
