import {useContext, useLayoutEffect, useRef} from 'react';
import {SheetContext} from '../../../context/SheetContext';

/**
 * Presents a BottomSheetModal on mount and dismisses it on unmount. Returns its
 * `ref` and `onDismiss` props. Only a dismissal by the user calls `onClose`.
 */
export function usePresentation(onClose) {
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  const setOpenSheetCount = useContext(SheetContext);

  // A layout effect precedes the library's own cleanup, whose closing animation
  // is interrupted by a keyboard that hides at the same time.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    isPresentedRef.current = true;
    sheet.present();
    setOpenSheetCount(count => count + 1);
    return () => {
      setOpenSheetCount(count => count - 1);
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        sheet.dismiss();
      }
    };
  }, [setOpenSheetCount]);

  const onDismiss = () => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  };

  return {ref: sheetRef, onDismiss};
}
