const MICROPHONE = 'The microphone records you reading aloud for your teacher.'
const CAMERA = 'The camera scans your sign-in card or a class code.'

module.exports = {
  name: 'English Graded Reading',
  slug: 'english-graded-reading',
  scheme: 'gradedreading',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { 'zh-Hans': './locales/zh-Hans.json' },
  ios: { supportsTablet: true, bundleIdentifier: process.env.APP_ID ?? 'org.example.gradedreading', infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: { package: process.env.APP_ID ?? 'org.example.gradedreading', allowBackup: false },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    'expo-font',
    'expo-secure-store',
    ['expo-audio', { microphonePermission: MICROPHONE }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 160, backgroundColor: '#17324F' }]
  ]
}
