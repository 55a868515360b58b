import type { FakeServicesOptions } from '../createFakeServices';
import { canvasImageCodec } from './canvasImageCodec';
import { chooseFiles } from './chooseFiles';
import { createBrowserViews } from './createBrowserViews';
import { downloadFile } from './downloadFile';

/** The `createFakeServices` options that connect the fakes to Chromium. */
export const browserOptions: FakeServicesOptions = {
  imageCodec: canvasImageCodec,
  chooseFiles,
  onShare: downloadFile,
  createViews: createBrowserViews,
};
