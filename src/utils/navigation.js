import {ROUTES} from '../constants/routes';

// `pop` returns to a screen that is already in the stack instead of adding a copy.
export const openHome = navigation =>
  navigation.navigate(ROUTES.tabs, {screen: ROUTES.home}, {pop: true});

/** Closes the screens above the tabs, and shows `savedSceneId` at the top of My Scenes. */
export const openMyScenes = (navigation, savedSceneId) =>
  navigation.popTo(ROUTES.tabs, {
    screen: ROUTES.myScenes,
    params: {savedSceneId},
  });

export const openLiveShow = navigation =>
  navigation.navigate(ROUTES.liveShow, undefined, {pop: true});

/** Whether `routeName` is the current screen of the navigator of `navigation`. */
export function isRouteOnTop(navigation, routeName) {
  const {routes, index} = navigation.getState();
  return routes[index].name === routeName;
}
