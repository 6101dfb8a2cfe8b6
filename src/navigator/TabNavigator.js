import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from '../components/common/TabBar';
import ActiveSessionBar from '../components/feature/session/ActiveSessionBar';
import ResumeBar from '../components/feature/session/ResumeBar';
import {ROUTES} from '../constants/routes';
import {useDeepLinkStart} from '../hooks/useDeepLinkStart';
import {useSleepFadeNavigation} from '../hooks/useSleepFadeNavigation';
import HomeScreen from '../screens/Home/Home.screen';
import MyScenesScreen from '../screens/MyScenes/MyScenes.screen';
import ScenesScreen from '../screens/Scenes/Scenes.screen';
import SettingsScreen from '../screens/Settings/Settings.screen';

const Tabs = createBottomTabNavigator();

// Home offers Resume on its main card instead.
const hasResumeBar = ({routes, index}) => routes[index].name !== ROUTES.home;

const renderTabBar = tabBarProps => (
  <>
    <ActiveSessionBar />
    {hasResumeBar(tabBarProps.state) && <ResumeBar />}
    <TabBar {...tabBarProps} />
  </>
);

const TabNavigator = () => {
  // The tabs are mounted only when onboarding is complete.
  useDeepLinkStart();
  useSleepFadeNavigation();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name={ROUTES.home}
        component={HomeScreen}
        options={{title: 'Home', icon: 'home-variant'}}
      />
      <Tabs.Screen
        name={ROUTES.scenes}
        component={ScenesScreen}
        options={{title: 'Scenes', icon: 'view-grid'}}
      />
      <Tabs.Screen
        name={ROUTES.myScenes}
        component={MyScenesScreen}
        options={{title: 'My Scenes', icon: 'heart'}}
      />
      <Tabs.Screen
        name={ROUTES.settings}
        component={SettingsScreen}
        options={{title: 'Settings', icon: 'cog'}}
      />
    </Tabs.Navigator>
  );
};

export default TabNavigator;
