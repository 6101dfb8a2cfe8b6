import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useRef} from 'react';
import {useSelector} from 'react-redux';
import SheetHost from '../components/common/SheetHost';
import ResumeLayout from '../components/feature/session/ResumeLayout';
import {ROUTES} from '../constants/routes';
import {COLORS} from '../constants/theme';
import {UnlockContext} from '../context/UnlockContext';
import {useHideSplashScreen} from '../hooks/useHideSplashScreen';
import AboutScreen from '../screens/About/About.screen';
import AiCreateScreen from '../screens/AiCreate/AiCreate.screen';
import CalibrationScreen from '../screens/Calibration/Calibration.screen';
import LicensesScreen from '../screens/Licenses/Licenses.screen';
import LightPickerScreen from '../screens/LightPicker/LightPicker.screen';
import LiveShowScreen from '../screens/LiveShow/LiveShow.screen';
import OnboardingScreen from '../screens/Onboarding/Onboarding.screen';
import PaletteEditorScreen from '../screens/PaletteEditor/PaletteEditor.screen';
import PalettesScreen from '../screens/Palettes/Palettes.screen';
import PrivacyPolicyScreen from '../screens/PrivacyPolicy/PrivacyPolicy.screen';
import SceneDetailScreen from '../screens/SceneDetail/SceneDetail.screen';
import SceneEditorScreen from '../screens/SceneEditor/SceneEditor.screen';
import ShortcutsScreen from '../screens/Shortcuts/Shortcuts.screen';
import UnlockScreen from '../screens/Unlock/Unlock.screen';
import {selectHasCompletedOnboarding} from '../stores/selectors/settings';
import HomeAccessGate from './HomeAccessGate';
import SleepIdleGuard from './SleepIdleGuard';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: COLORS.background},
};

// Not `presentation: 'modal'`: a native modal would cover sheets.
const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const renderResumeLayout = ({children}) => (
  <ResumeLayout>{children}</ResumeLayout>
);

const ONBOARDING_SCREENS = (
  <Stack.Screen name={ROUTES.onboarding} component={OnboardingScreen} />
);

const MAIN_SCREENS = (
  <>
    <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
    <Stack.Group screenLayout={renderResumeLayout}>
      <Stack.Screen name={ROUTES.about} component={AboutScreen} />
      <Stack.Screen name={ROUTES.aiCreate} component={AiCreateScreen} />
      <Stack.Screen name={ROUTES.calibration} component={CalibrationScreen} />
      <Stack.Screen name={ROUTES.licenses} component={LicensesScreen} />
      <Stack.Screen name={ROUTES.lightPicker} component={LightPickerScreen} />
      <Stack.Screen
        name={ROUTES.paletteEditor}
        component={PaletteEditorScreen}
      />
      <Stack.Screen name={ROUTES.palettes} component={PalettesScreen} />
      <Stack.Screen
        name={ROUTES.privacyPolicy}
        component={PrivacyPolicyScreen}
      />
      <Stack.Screen name={ROUTES.sceneDetail} component={SceneDetailScreen} />
      <Stack.Screen name={ROUTES.sceneEditor} component={SceneEditorScreen} />
      <Stack.Screen name={ROUTES.shortcuts} component={ShortcutsScreen} />
    </Stack.Group>
    <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <Stack.Screen name={ROUTES.liveShow} component={LiveShowScreen} />
      <Stack.Screen
        name={ROUTES.unlock}
        component={UnlockScreen}
        layout={renderResumeLayout}
      />
    </Stack.Group>
  </>
);

const selectAvailableScreens = state =>
  selectHasCompletedOnboarding(state) ? MAIN_SCREENS : ONBOARDING_SCREENS;

const RootNavigator = () => {
  const availableScreens = useSelector(selectAvailableScreens);
  const pendingUnlockActionRef = useRef(null);
  useHideSplashScreen();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <UnlockContext value={pendingUnlockActionRef}>
        <HomeAccessGate>
          <SleepIdleGuard>
            <SheetHost>
              <Stack.Navigator
                screenOptions={{
                  headerShown: false,
                  fullScreenGestureEnabled: false,
                  statusBarStyle: 'light',
                }}>
                {availableScreens}
              </Stack.Navigator>
            </SheetHost>
          </SleepIdleGuard>
        </HomeAccessGate>
      </UnlockContext>
    </NavigationContainer>
  );
};

export default RootNavigator;
