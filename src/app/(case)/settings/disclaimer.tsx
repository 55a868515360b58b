export { DisclaimerScreen as default } from '@/features/onboarding/DisclaimerScreen';
