import {Platform, View} from 'react-native';
import {SPACING} from '../../../constants/theme';
import {useContentFrame} from '../../../hooks/useContentFrame';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import Touchable from '../Touchable';
import styles from './style';

// iOS has no trait for 'tablist', and Android rejects 'tabbar'.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** React Navigation's `tabBar`. Each screen's options give its `title` and `icon`. */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const {sideInset} = useContentFrame();
  const paddingBottom = Math.max(insets.bottom, SPACING.small);

  const openTab = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      accessibilityRole={BAR_ROLE}
      style={[styles.bar, {paddingBottom, paddingHorizontal: sideInset}]}>
      {state.routes.map((route, index) => {
        const {title, icon} = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}>
            <IconBadge icon={icon} color="muted" isHighlighted={isSelected} />
            <AppText
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={isSelected && styles.selectedLabel}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TabBar;
