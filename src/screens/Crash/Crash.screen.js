import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import Button from '../../components/common/Button';
import MessageScreen from '../../components/common/MessageScreen';
import {useRuntime} from '../../context/RuntimeContext';
import {useHideSplashScreen} from '../../hooks/useHideSplashScreen';

const CrashScreen = ({onRestart}) => {
  const {engine, persistence} = useRuntime();
  useHideSplashScreen();

  const {mutate: shutDownRuntime, isPending} = useMutation({
    mutationKey: ['shutDownRuntime'],
    mutationFn: async () => {
      await Promise.all([
        engine.stopSession({forceRestore: true}),
        engine.stopPreview(),
      ]);
      await persistence.persistAllSlices();
    },
  });
  useEffect(() => shutDownRuntime(), [shutDownRuntime]);

  return (
    <MessageScreen
      illustration="error"
      title="Something went wrong"
      description="Your scenes and settings are safe. If a show was playing, your lights go back to how they were.">
      <Button
        label="Restart Emberbeat"
        isBusy={isPending}
        onPress={onRestart}
      />
    </MessageScreen>
  );
};

export default CrashScreen;
