import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {View} from 'react-native';
import {SheetContext} from '../../../context/SheetContext';
import styles from './style';

/** Renders each open Sheet over `children`, which it then hides from screen readers. */
const SheetHost = ({children}) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          // Otherwise a change of `aria-hidden` reparents the native stack.
          collapsable={false}
          style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
};

export default SheetHost;
