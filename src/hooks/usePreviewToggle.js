import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useEngine} from '../context/RuntimeContext';
import {selectPreviewType} from '../stores/selectors/session';

/**
 * Toggles `preview`. It stops, and the lights are restored, when the screen
 * loses focus or the caller unmounts.
 * @param {object} preview A memoized engine preview; a running one follows its changes.
 */
export function usePreviewToggle(preview) {
  const engine = useEngine();
  const isPreviewing = useSelector(
    state => selectPreviewType(state) === preview.type,
  );

  useEffect(() => {
    if (engine.getStatus().previewType === preview.type) {
      engine.startPreview(preview);
    }
  }, [engine, preview]);

  useFocusEffect(
    useCallback(() => {
      return () => {
        engine.stopPreview();
      };
    }, [engine]),
  );

  const togglePreview = () =>
    isPreviewing ? engine.stopPreview() : engine.startPreview(preview);

  return {isPreviewing, togglePreview};
}
