import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { View } from 'react-native';

import { App } from '@/App';
import { fontFamilies } from '@/ui/tokens';

import boldFont from '../assets/fonts/PublicSans-Bold.ttf';
import regularFont from '../assets/fonts/PublicSans-Regular.ttf';
import semiboldFont from '../assets/fonts/PublicSans-SemiBold.ttf';
import { FakeDialogHost } from './fakes/FakeDialogHost';
import { createPreviewServices } from './preview/createPreviewServices';
import { emulateFontScale } from './preview/emulateFontScale';
import { PreviewFrame } from './preview/PreviewFrame';

const MAX_PHONE_WIDTH = 600;

async function startPreview(): Promise<void> {
  // A phone build embeds the fonts.
  await loadAsync({
    [fontFamilies.regular]: regularFont,
    [fontFamilies.semibold]: semiboldFont,
    [fontFamilies.bold]: boldFont,
  });
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    registerRootComponent(PreviewFrame);
    return;
  }

  const query = new URLSearchParams(window.location.search);
  if (query.has('fontScale')) emulateFontScale(Number(query.get('fontScale')));
  const services = await createPreviewServices(query);
  registerRootComponent(() => (
    <View style={{ flex: 1 }}>
      <App services={services} />
      <FakeDialogHost dialogs={services.dialogs} />
    </View>
  ));
}

void startPreview();
