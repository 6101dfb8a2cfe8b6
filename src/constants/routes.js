export const ROUTES = {
  onboarding: 'Onboarding',
  homeAccess: 'HomeAccess',
  tabs: 'Tabs',
  home: 'Home',
  scenes: 'Scenes',
  myScenes: 'MyScenes',
  settings: 'Settings',
  about: 'About',
  aiCreate: 'AiCreate',
  calibration: 'Calibration',
  licenses: 'Licenses',
  lightPicker: 'LightPicker',
  liveShow: 'LiveShow',
  paletteEditor: 'PaletteEditor',
  palettes: 'Palettes',
  privacyPolicy: 'PrivacyPolicy',
  sceneDetail: 'SceneDetail',
  shortcuts: 'Shortcuts',
  unlock: 'Unlock',
};

// `pop` returns to a screen that is already in the stack instead of adding a copy.
export const openHome = navigation =>
  navigation.navigate(ROUTES.tabs, {screen: ROUTES.home}, {pop: true});

export const openLiveShow = navigation =>
  navigation.navigate(ROUTES.liveShow, undefined, {pop: true});
