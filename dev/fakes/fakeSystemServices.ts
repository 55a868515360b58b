import type { HostInstance } from 'react-native';

import type {
  Accessibility,
  AppState,
  AppStateStatus,
  AuthenticationResult,
  Authenticator,
  Haptics,
  Linking,
  Locale,
  ScreenCapture,
  SplashScreen,
} from '@/platform/systemServices';

export class FakeAuthenticator implements Authenticator {
  isPasscodeSet = true;
  /** The outcome of each prompt. A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  readonly promptMessages: string[] = [];

  hasPasscode(): Promise<boolean> {
    return Promise.resolve(this.isPasscodeSet);
  }

  authenticate(promptMessage: string): Promise<AuthenticationResult> {
    if (!this.isPasscodeSet) return Promise.resolve('no_passcode');
    this.promptMessages.push(promptMessage);
    return Promise.resolve(this.result);
  }
}

export class FakeLinking implements Linking {
  /** False is a phone with no app for the request. */
  hasHandler = true;
  readonly dialedNumbers: { phone: string; extension?: string }[] = [];
  readonly openedWebsites: string[] = [];
  readonly openedAddresses: string[] = [];
  appSettingsOpenCount = 0;

  openDialer(phone: string, extension?: string): Promise<void> {
    return this.open(() => this.dialedNumbers.push({ phone, extension }));
  }

  openWebsite(url: string): Promise<void> {
    return this.open(() => this.openedWebsites.push(url));
  }

  openMap(address: string): Promise<void> {
    return this.open(() => this.openedAddresses.push(address));
  }

  openAppSettings(): Promise<void> {
    return this.open(() => (this.appSettingsOpenCount += 1));
  }

  private open(recordRequest: () => void): Promise<void> {
    if (!this.hasHandler) return Promise.reject(new Error('No installed app handles the URL'));
    recordRequest();
    return Promise.resolve();
  }
}

export class FakeAccessibility implements Accessibility {
  readonly announcements: string[] = [];
  focusedView: HostInstance | null = null;

  announce(message: string): void {
    this.announcements.push(message);
  }

  setFocus(view: HostInstance): void {
    this.focusedView = view;
  }
}

export class FakeAppState implements AppState {
  private readonly listeners = new Set<(status: AppStateStatus) => void>();

  subscribe(listener: (status: AppStateStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(status: AppStateStatus): void {
    for (const listener of [...this.listeners]) listener(status);
  }
}

export class FakeScreenCapture implements ScreenCapture {
  isProtected = false;

  setProtected(isProtected: boolean): Promise<void> {
    this.isProtected = isProtected;
    return Promise.resolve();
  }
}

export class FakeLocale implements Locale {
  constructor(public languageCodes: string[]) {}

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }
}

type HapticFeedback = Parameters<Haptics['play']>[0];

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  play(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  hide(): void {
    this.isVisible = false;
  }
}
