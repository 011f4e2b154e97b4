/** A crop of icon.svg. */
export interface Artwork {
  viewBox: string;
  /** SVG markup that references elements of icon.svg by id. */
  content: string;
  isOpaque?: boolean;
}

interface OutputImage {
  path: string;
  widthPixels: number;
  artwork: Artwork;
}

const LANDSCAPE = '<use href="#landscape"/>';
const MOON = '<use href="#moon"/>';
const GLYPH = '<use href="#glyph"/>';

/** Android shows the central two thirds of an adaptive icon layer or a splash icon. */
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';

const APP_ICON: Artwork = {
  viewBox: '0 0 1024 1024',
  content: LANDSCAPE + MOON,
  isOpaque: true,
};
const LAUNCH_SCENE: Artwork = {...APP_ICON, viewBox: '-256 -1040 1536 3330'};
const SHIELD_ICON: Artwork = {
  viewBox: '260 136 512 512',
  content: '<use href="#crescent" fill="url(#moonlight)"/>',
};
const FOREGROUND: Artwork = {viewBox: ADAPTIVE_VIEW_BOX, content: MOON};
const BACKGROUND: Artwork = {viewBox: ADAPTIVE_VIEW_BOX, content: LANDSCAPE};
const MONOCHROME: Artwork = {viewBox: '-288 -310 1600 1600', content: GLYPH};
const NOTIFICATION: Artwork = {viewBox: '128 110 768 768', content: GLYPH};
const SPLASH: Artwork = {
  viewBox: ADAPTIVE_VIEW_BOX,
  content: `<clipPath id="disc"><circle cx="512" cy="512" r="510"/></clipPath>
    <g clip-path="url(#disc)">${LANDSCAPE}${MOON}</g>`,
};

const IOS_ASSETS = 'ios/Bedward/Images.xcassets';
const IOS_ICON_WIDTHS = [40, 58, 60, 80, 87, 120, 180, 1024];
const SHIELD_ICON_POINTS = 80;

const IOS_IMAGES: OutputImage[] = [
  ...IOS_ICON_WIDTHS.map(widthPixels => ({
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-${widthPixels}.png`,
    widthPixels,
    artwork: APP_ICON,
  })),
  {
    path: `${IOS_ASSETS}/LaunchScene.imageset/launch-scene.png`,
    widthPixels: 1179,
    artwork: LAUNCH_SCENE,
  },
  ...[2, 3].map(scale => ({
    path: `ios/LockShield/Images.xcassets/Crescent.imageset/crescent@${scale}x.png`,
    widthPixels: SHIELD_ICON_POINTS * scale,
    artwork: SHIELD_ICON,
  })),
];

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Resource type, name, width in dp, artwork. */
const ANDROID_RESOURCES: [string, string, number, Artwork][] = [
  ['mipmap', 'ic_launcher_foreground', 108, FOREGROUND],
  ['mipmap', 'ic_launcher_background', 108, BACKGROUND],
  ['mipmap', 'ic_launcher_monochrome', 108, MONOCHROME],
  ['drawable', 'ic_notification', 24, NOTIFICATION],
  ['drawable', 'splash_icon', 288, SPLASH],
];

const ANDROID_IMAGES: OutputImage[] = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]) =>
    ANDROID_RESOURCES.map(([type, name, widthDp, artwork]) => ({
      path: `android/app/src/main/res/${type}-${density}/${name}.png`,
      widthPixels: widthDp * scale,
      artwork,
    })),
);

export const OUTPUT_IMAGES = [...IOS_IMAGES, ...ANDROID_IMAGES];
