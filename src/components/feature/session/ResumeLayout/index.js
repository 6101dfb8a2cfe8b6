import {useMemo} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectIsResumable} from '../../../../stores/selectors/session';
import ResumeBar from '../ResumeBar';
import styles from './style';

/** Puts ResumeBar below a stack screen. The bar then takes the bottom safe area. */
const ResumeLayout = ({children}) => {
  const insets = useSafeAreaInsets();
  const isResumable = useSelector(selectIsResumable);
  const screenInsets = useMemo(
    () => (isResumable ? {...insets, bottom: 0} : insets),
    [insets, isResumable],
  );

  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
      {isResumable && (
        <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
          <ResumeBar />
        </View>
      )}
    </View>
  );
};

export default ResumeLayout;
