export type FakePlatform = 'ios' | 'android';
